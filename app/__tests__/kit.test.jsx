import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { number, object, string } from 'yup';
import {
  AppText,
  Button,
  ChoiceField,
  DateField,
  Form,
  FormError,
  PagedList,
  TextField,
} from '../components/common';
import { usePagedQuery } from '../queries/usePagedQuery';
import { useScreenForm } from '../hooks/common/useScreenForm';
import { api } from '../services/api/client';
import { network, press, drawScreen, reply, server, type } from './support';

const schema = object({ name: string().trim().required('Enter a name.'), days: number() });

function SampleForm({ navigation }) {
  const form = useScreenForm({
    initialValues: { name: '', days: '2', kind: '', day: '2027-03-05' },
    schema,
    async onSubmit(values) {
      await api.post('/things', values);
      navigation.goBack();
    },
  });
  return (
    <Form form={form}>
      <TextField name="name" label="Name" />
      <ChoiceField name="kind" label="Kind" options={[{ value: 'a', label: 'Annual' }]} />
      <DateField name="day" label="Day" />
      <FormError />
      <Button title="Save" onPress={form.submit} />
    </Form>
  );
}

function SampleList() {
  const query = usePagedQuery(
    ['things'],
    async (cursor) => (await api.get('/things', { params: { cursor } })).data,
  );
  return (
    <PagedList
      query={query}
      renderItem={({ id }) => <AppText>{id}</AppText>}
      empty={{ icon: 'leaf', title: 'Nothing yet' }}
    />
  );
}

test('a double tap is one press, unless the button repeats', async () => {
  const pressed = [];
  const button = (title, repeats) => (
    <Button title={title} repeats={repeats} onPress={() => pressed.push(title)} />
  );
  await drawScreen(() => (
    <>
      {button('Approve')}
      {button('Next', true)}
    </>
  ));
  const tap = (name, timestamp, pageY) =>
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { timestamp, pageX: 100, pageY } });

  tap('Approve', 1000, 300);
  tap('Approve', 1200, 305);
  expect(pressed).toHaveLength(1);
  tap('Approve', 1400, 500);
  tap('Approve', 2000, 500);
  tap('Next', 2100, 500);
  expect(pressed).toEqual(['Approve', 'Approve', 'Approve', 'Next']);
});

describe('a form', () => {
  test('checks its rules, then sends tidy values and leaves without a question', async () => {
    server.on('POST /things', {});
    const navigation = await drawScreen(SampleForm);
    await press('Save');
    await screen.findByText('Enter a name.');

    await type('Name', ' Sari ');
    await press('Kind, Choose');
    await press('Annual');
    await press('Day, 5 Mar 2027');
    await act(async () =>
      screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, new Date(2027, 2, 9)),
    );
    if (Platform.OS === 'ios') await press('Done');
    await press('Save');

    expect(server.calls('POST /things').map(({ body }) => body)).toEqual([
      { name: 'Sari', days: 2, kind: 'a', day: '2027-03-09' },
    ]);
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('shows the server’s word on a field until that field changes', async () => {
    server.on(
      'POST /things',
      reply(409, { code: 'taken', message: 'No.', fields: { name: 'Already used.' } }),
    );
    await drawScreen(SampleForm);
    await type('Name', 'Sari');
    await press('Save');
    await screen.findByText('Already used.');
    await type('Name', 'Sari W');
    expect(screen.queryByText('Already used.')).toBeNull();
  });

  test('keeps typed text when the server is down, and asks before it is left', async () => {
    const navigation = await drawScreen(SampleForm);
    await type('Name', 'Sari');
    await act(async () => network.setOnline(false));
    await press('Save');
    await screen.findByText(/Cannot reach the server/);

    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sari');
    await press('Back');
    await press('Discard');
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });
});

describe('a paged list', () => {
  test('follows the cursor to the end', async () => {
    server.on('GET /things', ({ params }) =>
      params.cursor ? { items: [{ id: 'second' }], next: null } : { items: [{ id: 'first' }], next: 'c' },
    );
    await drawScreen(SampleList);
    expect(await screen.findByText('second')).toBeOnTheScreen();
    expect(screen.getByText('first')).toBeOnTheScreen();
  });

  test('says why it failed, and Retry reaches the empty state', async () => {
    server.on('GET /things', reply(500, { code: 'fault', message: 'The server is unwell.' }));
    await drawScreen(SampleList);
    await screen.findByText('The server is unwell.');
    server.on('GET /things', { items: [], next: null });
    await press('Retry');
    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  });
});

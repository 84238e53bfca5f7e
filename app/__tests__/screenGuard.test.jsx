import { screen } from '@testing-library/react-native';
import { AppText } from '../components/common';
import { guardScreen } from '../navigation/ScreenGuard';
import { press, drawScreen } from './support';

test('a screen that throws says so, and Retry draws it again', async () => {
  const reports = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Faulty() {
    if (broken) throw new Error('a fault');
    return <AppText>Drawn</AppText>;
  }
  await drawScreen(() => guardScreen({ children: <Faulty /> }));
  expect(screen.getByText('Something went wrong. Try again.')).toBeTruthy();

  broken = false;
  await press('Retry');
  expect(screen.getByText('Drawn')).toBeTruthy();
  reports.mockRestore();
});

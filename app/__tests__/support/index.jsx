import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppProviders } from '../../components/AppProviders';
import { useQueueRunner } from '../../hooks/attendance/useQueueRunner';
import { i18n } from '../../locales';
import { renderHeader } from '../../navigation/Header';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import { screenProps, STACK_SCREENS, TAB_SCREENS } from '../../navigation/screens';
import { sessionResumed } from '../../redux/sessionSlice';
import { store, storeRestored } from '../../redux/store';
import { setServerAddress, startSession } from '../../services/api/client';
import { backKey } from './fakes/backKey';
import { server } from './fakes/server';

export { appState } from './fakes/appState';
export { camera } from './fakes/camera';
export { files } from './fakes/files';
export { location } from './fakes/location';
export { network } from './fakes/network';
export { pickers } from './fakes/pickers';
export { fileReply, reply, server } from './fakes/server';
export { handedOver } from './fakes/sharing';
export { privacy, screenLock } from './fakes/screenLock';

export const EMPLOYEE = {
  id: 'employee-1',
  employeeNo: '00417',
  fullName: 'Sari Wulandari',
  email: 'sari@example.com',
  phone: '',
  emergencyContact: '',
  department: 'Finance',
  position: 'Accountant',
  workMode: 'head_office',
  role: 'employee',
  supervisorId: null,
  locationId: 'office-1',
  active: true,
  leaveBalanceDays: 12,
  hasPassword: true,
  hasReports: false,
  faceStatus: 'approved',
  facePending: false,
};

const Stack = createNativeStackNavigator();
const Blank = () => null;

function Harness({ employeeId, navigation, routes, component }) {
  useQueueRunner(employeeId);
  return (
    <NavigationRoot ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ header: renderHeader }}>
        <Stack.Screen name="Tabs" component={Blank} />
        {component && <Stack.Screen name="UnderTest" component={component} />}
        {[...TAB_SCREENS, ...STACK_SCREENS].map((registered) => (
          <Stack.Screen key={registered.name} {...screenProps(registered, i18n.t)} />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}

/**
 * Draws a screen (by name) or any component, signed in, above a blank "Tabs" route and with every other screen
 * reachable. Script `server` first. Gives the navigation ref.
 */
export async function drawScreen(target, { employee: overrides, params } = {}) {
  const employee = { ...EMPLOYEE, ...overrides };
  if (!server.routes.has('GET /me')) server.on('GET /me', employee);
  await storeRestored;
  await setServerAddress('hr.example.com');
  await startSession({ accessToken: 'access', refreshToken: 'refresh', employee });
  store.dispatch(sessionResumed(employee));

  const byName = typeof target === 'string';
  const navigation = createNavigationContainerRef();
  const routes = [{ name: 'Tabs' }, { name: byName ? target : 'UnderTest', params }];
  render(
    <AppProviders>
      <Harness
        employeeId={employee.id}
        navigation={navigation}
        routes={routes}
        component={!byName && target}
      />
    </AppProviders>,
  );
  await act(async () => {});
  return navigation;
}

/** Presses the button (or other role) with this name, once it appears. The last match is the topmost. */
export async function press(name, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(target));
}

/** Replaces the text of the field with this label, once it appears. */
export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Presses Android's back key. Gives whether anything took it. */
export const pressBackKey = () => act(async () => backKey.press());

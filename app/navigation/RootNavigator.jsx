import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { SignIn } from '../screens/SignIn';
import { renderHeader } from './Header';
import { NavigationRoot } from './NavigationRoot';
import { guardScreen } from './ScreenGuard';
import { screenProps, STACK_SCREENS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

// Makes the browser's Back button go back a screen. The address stays as it is: the other paths are the API's.
const BROWSER_HISTORY = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

/** What a new session offers on the way to Home, topmost last. Each can be put off by going back. */
function firstSteps(employee) {
  const needsFace = employee.workMode === 'head_office' && employee.faceStatus === 'none';
  // True with no password yet, and after a one-time code, which is how a forgotten one is replaced.
  const mayChoosePassword = employee.needsCurrentPassword === false;
  return ['Tabs', needsFace && 'FaceEnrolment', mayChoosePassword && 'SetPassword'].filter(Boolean);
}

function SignedOutStack() {
  const { t } = useTranslation();
  return (
    <NavigationRoot>
      <Stack.Navigator>
        <Stack.Screen
          name="SignIn"
          component={SignIn}
          options={{ headerShown: false, title: t('auth.signIn') }}
        />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

function SignedInStack({ opening }) {
  const { t } = useTranslation();
  return (
    <NavigationRoot linking={BROWSER_HISTORY} initialState={{ routes: opening.map((name) => ({ name })) }}>
      <Stack.Navigator screenOptions={{ header: renderHeader }} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        {STACK_SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screenProps(screen, t)} />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}

export function RootNavigator() {
  const { employee, justSignedIn } = useSelector((state) => state.session);
  if (!employee) return <SignedOutStack />;
  return <SignedInStack opening={justSignedIn ? firstSteps(employee) : ['Tabs']} />;
}

import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppProviders } from './components/AppProviders';
import { useEmployee } from './hooks/useEmployee';
import { useQueueRunner } from './hooks/useQueueRunner';
import { useSessionLifecycle } from './hooks/useSession';
import { useSystemChrome } from './hooks/useSystemChrome';
import { RootNavigator } from './navigation/RootNavigator';

SplashScreen.preventAutoHideAsync();

function Launch() {
  const ready = useSessionLifecycle();
  const { id = null } = useEmployee();
  useQueueRunner(ready ? id : null);
  useSystemChrome();

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  // A new key drops every screen, with whatever it held, when the person changes.
  return ready ? <RootNavigator key={id} /> : null;
}

export function App() {
  return (
    <AppProviders>
      <Launch />
    </AppProviders>
  );
}

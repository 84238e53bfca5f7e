import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppProviders } from './components/AppProviders';
import { useEmployee } from './hooks/common/useEmployee';
import { useKnownSites } from './hooks/clock/useKnownSites';
import { useQueueRunner } from './hooks/attendance/useQueueRunner';
import { useSessionLifecycle } from './hooks/session/useSession';
import { useSystemChrome } from './hooks/common/useSystemChrome';
import { RootNavigator } from './navigation/RootNavigator';
import { sweepSharedFiles } from './services/device/shareFile';

SplashScreen.preventAutoHideAsync();

function Launch() {
  const ready = useSessionLifecycle();
  const { id = null } = useEmployee();
  useQueueRunner(ready ? id : null);
  useKnownSites(ready);
  useSystemChrome();
  // At launch, and whenever the person changes.
  useEffect(() => void sweepSharedFiles(), [id]);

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

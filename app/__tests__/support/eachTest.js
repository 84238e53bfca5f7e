import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { queryClient } from '../../services/queryClient';
import { appState } from './fakes/appState';
import { camera } from './fakes/camera';
import { files } from './fakes/files';
import { location } from './fakes/location';
import { network } from './fakes/network';
import { pickers } from './fakes/pickers';
import { screenLock } from './fakes/screenLock';
import { secrets } from './fakes/secureStore';
import { server } from './fakes/server';
import { handedOver } from './fakes/sharing';
import './timers';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  await AsyncStorage.clear();
  [files, secrets].forEach((kept) => kept.clear());
  [appState, camera, handedOver, location, network, pickers, screenLock, server].forEach((fake) =>
    fake.reset(),
  );
});

afterEach(() => {
  cleanup();
  queryClient.clear();
});

import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { keyValueStore } from '../services/device/keyValueStore';
import { profileStore } from '../services/device/profileStore';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const kept = ({ name, reducer }, options) => persistReducer({ key: name, timeout: 0, ...options }, reducer);

export const store = configureStore({
  reducer: combineReducers({
    session: kept(sessionSlice, { storage: profileStore, whitelist: ['employee'] }),
    preferences: kept(preferencesSlice, { storage: keyValueStore }),
  }),
  // redux-persist's own actions carry functions.
  middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
});

/** Settles once the stored state has been read back. */
export const storeRestored = new Promise((resolve) => persistStore(store, null, resolve));

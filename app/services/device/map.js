import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

const canRun = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey;

/** The platform's map, or null where there is none. Android's crashes without a Maps key. */
export const platformMap = canRun ? { MapView, Circle, Marker } : null;

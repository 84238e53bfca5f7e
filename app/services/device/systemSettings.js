import { Linking, Platform } from 'react-native';

/** Opens this app's page in the phone's settings. Null in a browser, which has no such door. */
export const openAppSettings = Platform.OS === 'web' ? null : () => Linking.openSettings();

/** Opens the switch for location services where the platform allows, else the nearest page. */
const openLocationSettings =
  Platform.OS === 'android'
    ? () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openAppSettings;

/** For each obstacle to a position, what opens the settings that lift it. */
export const POSITION_SETTINGS = {
  denied: openAppSettings,
  approximate: openAppSettings,
  services_off: openLocationSettings,
};

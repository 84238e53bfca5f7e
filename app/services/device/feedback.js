import { impactAsync, ImpactFeedbackStyle, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

const ignore = () => {};

export const buzz = () => impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);

/** `outcome` is success, warning or error. */
export const buzzOutcome = (outcome) => notificationAsync(outcome).catch(ignore);

export const announce = (words) => AccessibilityInfo.announceForAccessibility(words);

/** A browser cannot tell, and its shim always says yes. */
export const screenReaderIsOn = async () =>
  Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

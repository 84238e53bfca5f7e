import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const CANCELLATIONS = ['user_cancel', 'system_cancel', 'app_cancel'];

/** Asks for the phone's biometrics or passcode. Gives confirmed, cancelled, failed or no_lock. */
export async function askForScreenLock(promptMessage) {
  // `isEnrolledAsync` would turn away people who have a passcode and no biometrics.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_lock';
  const { success, error } = await authenticateAsync({ promptMessage });
  if (success) return 'confirmed';
  return CANCELLATIONS.includes(error) ? 'cancelled' : 'failed';
}

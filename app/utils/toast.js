import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** A passing message at the top of the screen. `tone` is success, info, warning or error. */
export function flashNotice({ tone = 'success', title, message }) {
  Toast.show({
    type: 'notice',
    props: { tone, title, message },
    visibilityTime: tone === 'success' ? 3000 : 7000,
  });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { READABLE, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { Notice } from './Notice';

function ToastNotice(props) {
  return (
    <View style={[READABLE, styles.holder, props.tone === 'success' && styles.clearOfBack]}>
      <Notice {...props} style={useTheme().lift} />
    </View>
  );
}

const KINDS = { notice: ({ props, isVisible }) => isVisible && <ToastNotice {...props} /> };

/** Where `flashNotice` draws. */
export function Toasts() {
  return <Toast type="notice" config={KINDS} topOffset={useSafeAreaInsets().top + SPACE.sm} />;
}

// A toast lies over the header, whose back button must still answer. Good news is short enough not to hide it.
const styles = StyleSheet.create({
  holder: { paddingHorizontal: SPACE.lg, pointerEvents: 'none' },
  clearOfBack: { paddingHorizontal: SPACE.lg + TOUCH_TARGET },
});

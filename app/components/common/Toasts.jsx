import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { READABLE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Notice } from './Notice';

function ToastNotice(props) {
  return (
    <View style={[READABLE, { paddingHorizontal: SPACE.lg }]}>
      <Notice {...props} style={useTheme().lift} />
    </View>
  );
}

const KINDS = { notice: ({ props, isVisible }) => isVisible && <ToastNotice {...props} /> };

/** Where `showToast` draws. */
export function Toasts() {
  return <Toast type="notice" config={KINDS} topOffset={useSafeAreaInsets().top + SPACE.sm} />;
}

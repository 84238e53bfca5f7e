// The phone's sheet and its gesture and animation libraries would be a third of what a browser loads.
import { Portal } from '@gorhom/portal';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CORNER, DESK, ON_DARK, READABLE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { prefersStillness } from './YieldingPressable.web';

export { PortalProvider as SheetHost } from '@gorhom/portal';
export { TextInput as SheetTextInput, View as GestureRoot } from 'react-native';

/** Shows `children` over the app, in the nearest SheetHost: at the bottom, or at a desk in the middle. */
export function SheetFrame({ sticky, onDismiss, children }) {
  const { colors } = useTheme();
  const isDesk = useWindowDimensions().width >= DESK.from;
  // The second half of the double click that opened the sheet must not close it.
  const dismiss = ({ detail }) => !sticky && detail < 2 && onDismiss();

  return (
    <Portal>
      <View style={[styles.layer, isDesk && styles.centred]}>
        <View style={styles.backdrop} onClick={dismiss} />
        <ScrollView
          style={[
            styles.sheet,
            isDesk && styles.floating,
            !prefersStillness() && styles.rising,
            { backgroundColor: colors.card },
          ]}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  centred: { justifyContent: 'center' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: ON_DARK.mask },
  sheet: {
    ...READABLE,
    flexGrow: 0,
    maxHeight: '75%',
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  floating: { maxWidth: 520, borderRadius: CORNER.sheet },
  rising: {
    animationKeyframes: { from: { opacity: 0, transform: 'translateY(32px)' } },
    animationDuration: '180ms',
    animationTimingFunction: 'ease-out',
  },
  content: { paddingTop: SPACE.md },
});

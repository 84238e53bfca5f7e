import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, READABLE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';

export {
  BottomSheetModalProvider as SheetHost,
  BottomSheetTextInput as SheetTextInput,
} from '@gorhom/bottom-sheet';
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** Slides `children` up over the app, in the nearest SheetHost. */
export function SheetFrame({ sticky, onDismiss, children }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const modal = useRef(null);
  useEffect(() => void modal.current.present(), []);

  const backdrop = (props) => (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={sticky ? 'none' : 'close'}
    />
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      enablePanDownToClose={!sticky}
      keyboardBlurBehavior="restore"
      topInset={top}
      maxDynamicContentSize={height * 0.75}
      onDismiss={onDismiss}
      backdropComponent={backdrop}
      style={{ marginHorizontal: Math.max(0, (width - READABLE.maxWidth) / 2) }}
      backgroundStyle={[styles.ground, { backgroundColor: colors.card }]}
      handleIndicatorStyle={{ backgroundColor: colors.outline, width: 36 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  ground: { borderTopLeftRadius: CORNER.sheet, borderTopRightRadius: CORNER.sheet, borderRadius: 0 },
});

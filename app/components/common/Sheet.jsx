import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, READABLE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { onBackKey } from '../../services/device/backKey';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { InSheet } from './Input';
import { Stack } from './Stack';

function OpenSheet({ title, subtitle, onClose, sticky, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const modal = useRef(null);
  // The library reports a dismissal only after its animation, when this sheet may already be gone.
  const close = useRef(null);

  useEffect(() => {
    close.current = onClose;
    return () => {
      close.current = null;
    };
  }, [onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current.present();
    return onBackKey(() => close.current?.());
  }, []);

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
      topInset={insets.top}
      maxDynamicContentSize={height * 0.75}
      onDismiss={() => close.current?.()}
      backdropComponent={backdrop}
      style={{ marginHorizontal: Math.max(0, (width - READABLE.maxWidth) / 2) }}
      backgroundStyle={[styles.ground, { backgroundColor: colors.card }]}
      handleIndicatorStyle={{ backgroundColor: colors.outline, width: 36 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: SPACE.xl + insets.bottom }]}
        >
          <Stack row style={styles.heading}>
            <Stack grow gap="xs" style={styles.titles}>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              {subtitle ? <AppText color="muted">{subtitle}</AppText> : null}
            </Stack>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Stack>
          <InSheet value>{children}</InSheet>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet. `sticky` stops a stray tap or swipe from closing it, for one that holds typed text.
 * Its children are drawn at the app's root, outside the screen's own contexts such as its Form and route.
 */
export const Sheet = ({ visible, ...rest }) => (visible ? <OpenSheet {...rest} /> : null);

const styles = StyleSheet.create({
  ground: { borderTopLeftRadius: CORNER.sheet, borderTopRightRadius: CORNER.sheet, borderRadius: 0 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  heading: { alignItems: 'flex-start' },
  titles: { paddingTop: 11 },
});

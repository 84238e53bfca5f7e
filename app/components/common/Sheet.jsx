import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { onBackKey } from '../../services/device/backKey';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { InSheet } from './Input';
import { SheetFrame } from './SheetFrame';
import { Stack } from './Stack';

function OpenSheet({ title, subtitle, onClose, sticky, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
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
    return onBackKey(() => close.current?.());
  }, []);

  return (
    <SheetFrame sticky={sticky} onDismiss={() => close.current?.()}>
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
    </SheetFrame>
  );
}

/**
 * A bottom sheet. `sticky` stops a stray tap or swipe from closing it, for one that holds typed text.
 * Its children are drawn at the app's root, outside the screen's own contexts such as its Form and route.
 */
export const Sheet = ({ visible, ...rest }) => (visible ? <OpenSheet {...rest} /> : null);

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  heading: { alignItems: 'flex-start' },
  titles: { paddingTop: 11 },
});

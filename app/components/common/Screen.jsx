import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, READABLE, SPACE } from '../../constants/theme';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useTheme } from '../../hooks/common/useTheme';

/**
 * A page: it scrolls, stays above the keyboard and clear of the system bars, and keeps a readable width.
 * `footer` stays in view beneath it. Pass `scroll={false}` around a PagedList, which scrolls by itself.
 */
export function Screen({ scroll = true, headerless, centered, footer, onRefresh, children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerless ? 0 : top + HEADER_HEIGHT}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      {headerless && <View style={{ height: top }} />}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            headerless && { paddingTop: SPACE.lg },
            centered && styles.centered,
            { paddingBottom: SPACE.xxl + (footer ? 0 : bottom) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom: SPACE.md + bottom }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...READABLE, flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  centered: { justifyContent: 'center' },
  footer: { ...READABLE, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});

import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText } from './AppText';
import { IconTile } from './Icon';
import { Stack } from './Stack';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}

const divided = (children) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

/**
 * A card, with an optional heading. With `rows` its children run edge to edge between dividers. `selected` marks the
 * one whose detail is open.
 */
export function Panel({ title, subtitle, icon, right, rows, selected, style, children }) {
  const { colors, lift } = useTheme();
  const hasBody = Children.toArray(children).length > 0;
  const edge = selected
    ? { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` }
    : { borderColor: colors.border };
  return (
    <View style={[styles.panel, lift, { backgroundColor: colors.card }, edge, style]}>
      {title ? (
        <>
          <Stack row style={styles.heading}>
            {icon && <IconTile icon={icon} size={32} />}
            <View style={styles.titles}>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="muted">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {right}
          </Stack>
          {hasBody && <Divider />}
        </>
      ) : null}
      {hasBody && (rows ? divided(children) : <View style={styles.body}>{children}</View>)}
    </View>
  );
}

/** A small heading above a group of cards. */
export function GroupTitle({ children }) {
  return (
    <AppText variant="label" color="secondary" role="heading" style={styles.group}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CORNER.card, borderWidth: 1 },
  heading: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  titles: { flex: 1 },
  body: { padding: SPACE.lg, gap: SPACE.lg },
  group: { marginTop: SPACE.sm, marginStart: SPACE.xs },
});

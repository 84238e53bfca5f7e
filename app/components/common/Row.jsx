import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT, SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Tappable } from './Tappable';

/**
 * One line of a card: an icon tile (or `left`), a title and subtitle with `children` beneath them, then `value`
 * and `right`. A screen reader hears it as one sentence, or as `label`.
 */
export function Row({
  icon,
  tone,
  left,
  title,
  subtitle,
  value,
  right,
  label,
  onPress,
  chevron = true,
  children,
  ...rest
}) {
  const spoken = label ?? [title, subtitle, value].filter((part) => part != null && part !== '').join(', ');
  const content = (
    <>
      {left ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="detail" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {value != null && (
        <AppText color="secondary" tabular style={styles.value}>
          {value}
        </AppText>
      )}
      {right}
      {onPress && chevron && <Icon name="chevron-forward" size="sm" color="muted" />}
    </>
  );

  return onPress ? (
    <Tappable shrinkTo={0.99} label={spoken} onPress={onPress} style={styles.row} {...rest}>
      {content}
    </Tappable>
  ) : (
    <View accessible={!right && !children} style={styles.row} {...rest}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '55%', textAlign: 'right' },
});

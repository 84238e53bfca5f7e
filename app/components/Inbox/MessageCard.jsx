import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { toTime } from '../../utils/dates';
import { AppText, Icon, IconTile, Panel, Stack, Tappable } from '../common';

/** An unread message is bolder, and has a dot where a read one has its chevron. */
export function MessageCard({ message: { icon, tone, title, text, createdAt, readAt }, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const time = toTime(new Date(createdAt));
  const spoken = [!readAt && t('inbox.unread'), title, text, time].filter(Boolean).join('. ');

  return (
    <Panel rows>
      <Tappable shrinkTo={0.99} label={spoken} onPress={onPress} style={styles.row}>
        <IconTile round icon={icon} tone={tone} />
        <Stack grow gap="xs">
          <AppText variant={readAt ? 'body' : 'label'}>{title}</AppText>
          {text ? (
            <AppText variant="detail" color={readAt ? 'muted' : 'secondary'}>
              {text}
            </AppText>
          ) : null}
        </Stack>
        <AppText variant="caption" color="muted" tabular>
          {time}
        </AppText>
        <View style={styles.end}>
          {readAt ? (
            <Icon name="chevron-forward" size="sm" color="muted" />
          ) : (
            <View style={[styles.dot, { backgroundColor: colors.accent }]} />
          )}
        </View>
      </Tappable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  end: { width: 16, alignItems: 'center', marginStart: -SPACE.xs },
  dot: { width: 10, height: 10, borderRadius: CORNER.round },
});

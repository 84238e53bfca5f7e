import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { messageOf } from '../../utils/errors';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Panel } from './Panel';
import { Stack } from './Stack';

/** Stands where content would be, and says what to do next. `action` is a Button's props. */
export function Placeholder({ icon, tone = 'accent', title, message, action, children }) {
  return (
    <Panel>
      <Stack center style={styles.placeholder}>
        <IconTile icon={icon} tone={tone} size={52} />
        <Stack center gap="xs">
          <AppText variant="heading" role="heading" center>
            {title}
          </AppText>
          {message ? (
            <AppText color="muted" center style={styles.message}>
              {message}
            </AppText>
          ) : null}
        </Stack>
        {action && <Button variant="tinted" style={styles.action} {...action} />}
        {children}
      </Stack>
    </Panel>
  );
}

export function LoadFailure({ error, onRetry, busy }) {
  const { t } = useTranslation();
  return (
    <Placeholder
      icon={error?.status ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="error"
      title={t('common.loadFailed')}
      message={messageOf(error)}
      action={{ title: t('common.retry'), icon: 'refresh', busy, onPress: () => onRetry() }}
    />
  );
}

/** A grey block in the shape of what is loading. */
export function Bone({ width = '100%', height = 12, radius = CORNER.chip }) {
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.skeleton }} />
  );
}

export function LoadingRows({ count = 4 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Panel rows>
        {Array.from({ length: count }, (_, index) => (
          <Stack key={index} row style={styles.row}>
            <Bone width={40} height={40} radius={CORNER.tile} />
            <Stack grow gap="sm">
              <Bone width={index % 2 ? '45%' : '60%'} />
              <Bone width="30%" height={10} />
            </Stack>
          </Stack>
        ))}
      </Panel>
    </View>
  );
}

/** Draws `children(data)` once a query has data, and its loading or failed state until then. */
export function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError)
    return <LoadFailure error={query.error} onRetry={query.refetch} busy={query.isFetching} />;
  return <LoadingRows />;
}

const styles = StyleSheet.create({
  placeholder: { paddingVertical: SPACE.lg },
  message: { maxWidth: 320 },
  action: { marginTop: SPACE.xs, minWidth: 160 },
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});

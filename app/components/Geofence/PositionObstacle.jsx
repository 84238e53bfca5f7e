import { useTranslation } from 'react-i18next';
import { POSITION_SETTINGS } from '../../services/device/systemSettings';
import { Button, Notice, Stack } from '../common';

/** Why `usePosition()` has no position, and the way on. Draws nothing while it is waiting or ready. */
export function PositionObstacle({ status, retry }) {
  const { t } = useTranslation();
  if (status === 'ready' || status === 'waiting') return null;
  const openSettings = POSITION_SETTINGS[status];
  const advice = status === 'denied' && !openSettings ? 'inBrowser' : 'message';

  return (
    <Stack gap="sm">
      <Notice
        tone="warning"
        icon="navigate-circle"
        title={t(`clock.position.${status}.title`)}
        message={t(`clock.position.${status}.${advice}`)}
      />
      <Stack row gap="sm">
        {openSettings && (
          <Button
            variant="outline"
            title={t('common.openSettings')}
            onPress={() => openSettings()}
            style={{ flex: 1 }}
          />
        )}
        <Button
          variant="outline"
          icon="refresh"
          title={t('common.retry')}
          onPress={retry}
          style={{ flex: 1 }}
        />
      </Stack>
    </Stack>
  );
}

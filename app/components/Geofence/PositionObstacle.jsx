import { useTranslation } from 'react-i18next';
import { POSITION_SETTINGS } from '../../services/device/systemSettings';
import { Button, Notice, Stack } from '../common';

const GOOD_FIX_M = 50;

/** Why `usePosition()` has no good position, and the way on. Draws nothing when waiting is all there is to do. */
export function PositionObstacle({ status, position, retry, turnOnIndoors }) {
  const { t } = useTranslation();
  if (turnOnIndoors && !(position?.accuracyM && position.accuracyM <= GOOD_FIX_M)) {
    return (
      <Notice
        tone="warning"
        icon="navigate-circle"
        title={t('clock.position.indoorsOff.title')}
        message={t('clock.position.indoorsOff.message')}
        action={t('clock.position.indoorsOff.action')}
        onPress={turnOnIndoors}
      />
    );
  }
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

import { useTranslation } from 'react-i18next';
import { openAppSettings } from '../../services/device/systemSettings';
import { Placeholder } from '../common';

/** Why there is no picture, and the way on, for a camera whose status is denied or failed. */
export function CameraObstacle({ camera }) {
  const { t } = useTranslation();
  const denied = camera.status === 'denied';
  const toSettings = denied && openAppSettings;
  return (
    <Placeholder
      icon="videocam-off-outline"
      tone="warning"
      title={t(`clock.camera.${camera.status}.title`)}
      message={t(`clock.camera.${camera.status}.${denied && !toSettings ? 'inBrowser' : 'message'}`)}
      action={
        toSettings
          ? { title: t('common.openSettings'), icon: 'settings-outline', onPress: openAppSettings }
          : { title: t('common.retry'), icon: 'refresh', onPress: camera.retry }
      }
    />
  );
}

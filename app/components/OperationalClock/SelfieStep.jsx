import { useTranslation } from 'react-i18next';
import { ON_DARK } from '../../constants/theme';
import { useSiteSelfie } from '../../hooks/clock/useSiteSelfie';
import { CameraStage } from '../Camera/CameraStage';
import { StepDots } from '../Camera/StepDots';
import { AppText, Button, Chip, IconButton, IconTile, Notice, Stack } from '../common';

const HURRY_BELOW_SECONDS = 30;

const asMinutes = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function SelfieStep({ clock }) {
  const { t } = useTranslation();
  const { camera, scan, onTaken, onTooLate } = clock;
  const selfie = useSiteSelfie({ camera, scanned: scan.scanned, onTaken, onTooLate });
  const taking = selfie.shot === 'taking';

  return (
    <CameraStage
      camera={camera}
      title={t('sites.selfie.title')}
      onBack={clock.rescan}
      right={
        <IconButton
          icon="camera-reverse-outline"
          label={t('sites.selfie.flip')}
          color={ON_DARK.text}
          fill={ON_DARK.chip}
          disabled={taking}
          onPress={selfie.flip}
        />
      }
      guide="none"
      facing={selfie.facing}
      hint={t(`sites.selfie.hint.${selfie.facing}`)}
      selectedLens={selfie.lens}
      onAvailableLensesChanged={selfie.onLenses}
    >
      <StepDots count={3} done={1} />
      <Stack row>
        <IconTile
          icon={scan.doubt ? 'cloud-offline-outline' : 'checkmark'}
          tone={scan.doubt ? 'info' : 'success'}
        />
        <Stack grow gap="none" aria-live="polite">
          <AppText variant="caption" color="muted">
            {t(scan.doubt ? 'sites.selfie.scannedOffline' : 'sites.selfie.scanned')}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {scan.name ?? t('sites.unknownSite')}
          </AppText>
        </Stack>
        <Chip
          icon="time-outline"
          tone={selfie.secondsLeft < HURRY_BELOW_SECONDS ? 'warning' : 'neutral'}
          label={t('sites.selfie.left', { time: asMinutes(selfie.secondsLeft) })}
        />
      </Stack>
      {selfie.shot === 'failed' && <Notice tone="error" message={t('clock.camera.shotFailed')} />}
      <Button
        large
        variant="accent"
        icon="camera"
        title={t('sites.selfie.take')}
        busy={taking}
        disabled={camera.status !== 'ready'}
        onPress={selfie.take}
      />
    </CameraStage>
  );
}

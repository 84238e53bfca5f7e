import { useTranslation } from 'react-i18next';
import { useSiteScanner } from '../../hooks/clock/useSiteScanner';
import { CameraStage } from '../Camera/CameraStage';
import { PromptWords } from '../Camera/PromptWords';
import { StepDots } from '../Camera/StepDots';
import { Notice, Stack } from '../common';

const QR_ONLY = { barcodeTypes: ['qr'] };

export function ScanStep({ clock }) {
  const { t } = useTranslation();
  const { checking, refusal, onSighting } = useSiteScanner(clock.onFound);
  const problem = refusal ?? clock.notice;
  const hint = clock.camera.status === 'ready' ? 'sites.scan.hint' : 'clock.camera.starting';

  return (
    <CameraStage
      camera={clock.camera}
      title={t(`attendance.kind.${clock.kind}`)}
      onBack={clock.leave}
      guide="square"
      facing="back"
      hint={t(checking ? 'sites.scan.checking' : hint)}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={onSighting}
    >
      <StepDots count={3} done={0} />
      {/* One height for both, so that the square does not move while the person is aiming. */}
      <Stack style={{ minHeight: 68, justifyContent: 'center' }}>
        {problem ? (
          <Notice tone="error" title={problem} />
        ) : (
          <PromptWords title={t('sites.scan.heading')} advice={t('sites.scan.advice')} />
        )}
      </Stack>
    </CameraStage>
  );
}

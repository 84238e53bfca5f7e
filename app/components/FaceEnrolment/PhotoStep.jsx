import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCamera } from '../../hooks/clock/useCamera';
import { ENROLMENT_POSES } from '../../hooks/people/useFaceEnrolment';
import { buzz } from '../../services/device/feedback';
import { CameraStage } from '../Camera/CameraStage';
import { PromptWords } from '../Camera/PromptWords';
import { StepDots } from '../Camera/StepDots';
import { TurnArrow } from '../Camera/TurnArrow';
import { Button, Notice } from '../common';

export function PhotoStep({ place, onTaken, onBack }) {
  const { t } = useTranslation();
  const camera = useCamera();
  const pose = ENROLMENT_POSES[place];
  const count = ENROLMENT_POSES.length;
  const ready = camera.status === 'ready';
  const shot = useMutation({
    mutationFn: () => camera.takePhoto(),
    onSuccess(uri) {
      buzz();
      onTaken(uri);
    },
  });

  return (
    <CameraStage
      camera={camera}
      title={t('faces.title')}
      onBack={onBack}
      overlay={<TurnArrow pose={pose} />}
      hint={ready ? t('faces.progress', { number: place + 1, count }) : t('clock.camera.starting')}
    >
      <StepDots count={count} done={place} />
      <PromptWords title={t(`faces.pose.${pose}.title`)} advice={t(`faces.pose.${pose}.advice`)} />
      {shot.isError && <Notice tone="error" message={t('clock.camera.shotFailed')} />}
      <Button
        large
        variant="accent"
        icon="camera-outline"
        title={t('faces.take')}
        disabled={!ready}
        busy={shot.isPending}
        onPress={() => shot.mutate()}
      />
    </CameraStage>
  );
}

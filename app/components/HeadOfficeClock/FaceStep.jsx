import { useTranslation } from 'react-i18next';
import { ON_DARK } from '../../constants/theme';
import { useLivenessCapture } from '../../hooks/clock/useLivenessCapture';
import { CameraStage } from '../Camera/CameraStage';
import { PromptProgress } from '../Camera/PromptProgress';
import { PromptWords } from '../Camera/PromptWords';
import { TurnArrow } from '../Camera/TurnArrow';
import { Button, Notice, Stack } from '../common';

export function FaceStep({ beginCapture, onBack }) {
  const { t } = useTranslation();
  const { camera, prompt, problem, tryAgain } = useLivenessCapture(beginCapture);
  const cue = prompt?.cue ?? 'first';

  return (
    <CameraStage
      camera={camera}
      title={t('capture.title')}
      onBack={onBack}
      guideColor={prompt ? ON_DARK.success : undefined}
      light={cue}
      overlay={<TurnArrow pose={cue} />}
      hint={t(camera.status === 'ready' ? 'capture.hint' : 'clock.camera.starting')}
    >
      {/* One height for every state, so that the oval does not move. */}
      <Stack gap="lg" style={{ minHeight: 144, justifyContent: 'center' }}>
        {problem ? (
          <>
            <Notice tone="error" message={problem} />
            <Button large variant="accent" icon="refresh" title={t('common.retry')} onPress={tryAgain} />
          </>
        ) : (
          <>
            <PromptWords large title={t(`capture.prompt.${cue}`)} advice={t(`capture.advice.${cue}`)} />
            <PromptProgress prompt={prompt} label={t('capture.title')} />
          </>
        )}
      </Stack>
    </CameraStage>
  );
}

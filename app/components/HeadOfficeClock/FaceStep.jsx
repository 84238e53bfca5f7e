import { useTranslation } from 'react-i18next';
import { ON_DARK } from '../../constants/theme';
import { useLivenessCapture } from '../../hooks/useLivenessCapture';
import { CameraStage } from '../Camera/CameraStage';
import { PromptWords } from '../Camera/PromptWords';
import { StepDots } from '../Camera/StepDots';
import { TurnArrow } from '../Camera/TurnArrow';
import { Button, Notice, Stack } from '../common';

export function FaceStep({ beginCapture, onBack }) {
  const { t } = useTranslation();
  const { camera, prompt, problem, start } = useLivenessCapture();
  const ready = camera.status === 'ready';

  return (
    <CameraStage
      camera={camera}
      title={t('clock.liveness.title')}
      onBack={onBack}
      guideColor={prompt ? ON_DARK.success : undefined}
      overlay={<TurnArrow pose={prompt?.pose} />}
      hint={
        prompt
          ? t('clock.liveness.step', { number: prompt.index + 1, count: prompt.count })
          : t(ready ? 'clock.liveness.hint' : 'clock.camera.starting')
      }
    >
      {/* One height for both states, so that the oval does not move as the check starts. */}
      <Stack gap="lg" style={{ minHeight: 144, justifyContent: 'center' }}>
        {prompt ? (
          <>
            <PromptWords
              large
              title={t(`clock.liveness.prompt.${prompt.pose}`)}
              advice={t(`clock.liveness.advice.${prompt.pose}`)}
            />
            <StepDots count={prompt.count} done={prompt.index} />
          </>
        ) : (
          <>
            {problem ? (
              <Notice tone="error" message={problem} />
            ) : (
              <PromptWords title={t('clock.liveness.heading')} advice={t('clock.liveness.explain')} />
            )}
            <Button
              large
              variant="accent"
              icon="scan-outline"
              title={t('clock.liveness.start')}
              disabled={!ready}
              onPress={() => beginCapture(start)}
            />
          </>
        )}
      </Stack>
    </CameraStage>
  );
}

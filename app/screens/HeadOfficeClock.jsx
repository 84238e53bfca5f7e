import { useTranslation } from 'react-i18next';
import { TitleBar } from '../components/common';
import { FaceStep } from '../components/HeadOfficeClock/FaceStep';
import { NoteSheet } from '../components/HeadOfficeClock/NoteSheet';
import { WhereStep } from '../components/HeadOfficeClock/WhereStep';
import { PunchResult } from '../components/Punch/PunchResult';
import { useHeadOfficeClock } from '../hooks/clock/useHeadOfficeClock';

export function HeadOfficeClock({ route }) {
  const { t } = useTranslation();
  const clock = useHeadOfficeClock(route.params?.kind);

  if (clock.step === 'result')
    return <PunchResult punch={clock.punch} kind={clock.kind} onRetry={clock.retry} onDone={clock.leave} />;
  if (clock.step === 'face') return <FaceStep beginCapture={clock.beginCapture} onBack={clock.toMap} />;
  return (
    <>
      <TitleBar title={t(`attendance.kind.${clock.kind}`)} onBack={clock.leave} />
      <WhereStep
        today={clock.today}
        tracking={clock.tracking}
        fence={clock.fence}
        canContinue={clock.canContinue}
        canExplain={clock.canExplain}
        onContinue={() => clock.toCamera()}
        onExplain={clock.toNote}
      />
      <NoteSheet
        visible={clock.step === 'note'}
        note={clock.note}
        onSubmit={clock.toCamera}
        onClose={clock.toMap}
      />
    </>
  );
}

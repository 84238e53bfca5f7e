import { ConfirmStep } from '../components/OperationalClock/ConfirmStep';
import { ScanStep } from '../components/OperationalClock/ScanStep';
import { SelfieStep } from '../components/OperationalClock/SelfieStep';
import { PunchResult } from '../components/Punch/PunchResult';
import { useOperationalClock } from '../hooks/clock/useOperationalClock';

const STEPS = { scan: ScanStep, selfie: SelfieStep, confirm: ConfirmStep };

export function OperationalClock({ route }) {
  const clock = useOperationalClock(route.params?.kind);
  const Step = STEPS[clock.step];
  if (Step) return <Step clock={clock} />;
  return <PunchResult punch={clock.punch} kind={clock.kind} onRetry={clock.retry} onDone={clock.leave} />;
}

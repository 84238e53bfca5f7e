import { Screen } from '../components/common';
import { OpenSlip } from '../components/Slips/OpenSlip';
import { SlipLock } from '../components/Slips/SlipLock';
import { useSlipLock } from '../hooks/slips/useSlipLock';

export function SlipDetail({ route }) {
  const lock = useSlipLock();
  if (lock.isOpen) return <OpenSlip key={route.params.id} id={route.params.id} />;
  return (
    <Screen>
      <SlipLock lock={lock} />
    </Screen>
  );
}

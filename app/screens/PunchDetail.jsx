import { Loaded, Screen } from '../components/common';
import { PunchEvidence } from '../components/Punch/PunchEvidence';
import { PunchHeading } from '../components/Punch/PunchHeading';
import { usePunchRecord } from '../hooks/usePunchRecord';

export function PunchDetail({ route }) {
  const query = usePunchRecord(route.params.id);
  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>
        {(record) => (
          <>
            <PunchHeading record={record} />
            <PunchEvidence record={record} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

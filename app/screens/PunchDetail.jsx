import { useTranslation } from 'react-i18next';
import { Loaded, Notice, Screen } from '../components/common';
import { PunchDecisions } from '../components/FlagReview/PunchDecisions';
import { PunchEvidence } from '../components/Punch/PunchEvidence';
import { PunchHeading } from '../components/Punch/PunchHeading';
import { useIsHr } from '../hooks/useEmployee';
import { usePunchRecord } from '../hooks/usePunchRecord';

/** One punch with its proof, and for HR its decisions. `reviewType` is given by Flag review. */
export function PunchDetail({ route }) {
  const { t } = useTranslation();
  const { id, reviewType } = route.params;
  const query = usePunchRecord(id);
  const mayDecide = useIsHr() && query.data;

  return (
    <Screen
      onRefresh={query.refetch}
      footer={mayDecide && <PunchDecisions record={query.data} type={reviewType} />}
    >
      <Loaded query={query}>
        {(record) => (
          <>
            <PunchHeading record={record} />
            {['blocked', 'missing_clock_out'].includes(reviewType) && (
              <Notice
                tone="warning"
                title={t(`review.types.${reviewType}`)}
                message={t(`review.why.${reviewType}`)}
              />
            )}
            <PunchEvidence record={record} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

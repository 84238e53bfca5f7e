import { useTranslation } from 'react-i18next';
import { Loaded, Notice, Screen } from '../components/common';
import { PunchDecisions } from '../components/FlagReview/PunchDecisions';
import { PunchEvidence } from '../components/Punch/PunchEvidence';
import { PunchHeading } from '../components/Punch/PunchHeading';
import { Trail } from '../components/Trail';
import { useIsHr } from '../hooks/common/useEmployee';
import { usePunchRecord } from '../queries/review';
import { isAboutTheDay } from '../utils/reviewEntries';

/** One punch with its proof, and for HR its decisions. `review` is given by Flag review. */
export function PunchDetail({ route }) {
  const { t } = useTranslation();
  const { id, review } = route.params;
  const query = usePunchRecord(id);
  const mayDecide = useIsHr() && query.data;

  return (
    <Screen
      onRefresh={query.refetch}
      footer={mayDecide && <PunchDecisions record={query.data} review={review} />}
    >
      <Loaded query={query}>
        {(record) => (
          <>
            <PunchHeading record={record} />
            {isAboutTheDay(review?.type) && (
              <Notice
                tone="warning"
                title={t(`review.types.${review.type}`)}
                message={t(`review.why.${review.type}`)}
              />
            )}
            <PunchEvidence record={record} />
            <Trail entityId={record.id} revision={record.revision} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { formatHours } from '../../utils/measures';
import { Notice } from '../common';
import { ServerWarnings } from '../Server/ServerWarnings';
import { CompanyZoneNotice } from '../WorkCalendar/CompanyZoneNotice';

/** What HR must know before anything else. On an ordinary day it draws nothing. */
export function HrNotices({ home: { reviewCounts, phonesAheadMinutes, open } }) {
  const { t } = useTranslation();
  return (
    <>
      <ServerWarnings />
      {reviewCounts?.blocked > 0 && (
        <Notice
          tone="error"
          icon="lock-closed"
          title={t('home.blockedPeople', { count: reviewCounts.blocked })}
          onPress={() => open('FlagReview')}
        />
      )}
      {phonesAheadMinutes != null && (
        <Notice
          tone="error"
          icon="time"
          title={t('home.serverClock.title')}
          message={t(`home.serverClock.${phonesAheadMinutes > 0 ? 'behind' : 'ahead'}`, {
            hours: formatHours(Math.abs(phonesAheadMinutes) / 60),
          })}
        />
      )}
      <CompanyZoneNotice />
    </>
  );
}

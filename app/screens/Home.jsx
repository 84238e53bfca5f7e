import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common';
import { CompanyDayPanel } from '../components/CompanyDay/CompanyDayPanel';
import { ClockActions } from '../components/Home/ClockActions';
import { GreetingPanel } from '../components/Home/GreetingPanel';
import { HrNotices } from '../components/Home/HrNotices';
import { SummaryPanel } from '../components/Home/SummaryPanel';
import { TilePanel } from '../components/Home/TilePanel';
import { TodayPanel } from '../components/Home/TodayPanel';
import { useHome } from '../hooks/attendance/useHome';

const workplaceTiles = ({ leadsTeam, byFace }) =>
  [
    { screen: 'Attendance', icon: 'time-outline' },
    leadsTeam && { screen: 'Team', icon: 'people-outline' },
    { screen: 'Directory', icon: 'id-card-outline' },
    byFace && { screen: 'FaceEnrolment', icon: 'scan-outline' },
  ].filter(Boolean);

const hrTiles = ({ reviewCounts }) => [
  {
    screen: 'FlagReview',
    icon: 'flag-outline',
    count: reviewCounts && reviewCounts.review + (reviewCounts.corrections ?? 0),
  },
  { screen: 'FaceApproval', icon: 'happy-outline', count: reviewCounts?.faceApprovals },
  { screen: 'SpotChecks', icon: 'images-outline' },
  { screen: 'EditEmployee', icon: 'person-add-outline' },
  { screen: 'StaffImport', icon: 'cloud-upload-outline' },
  { screen: 'Rollout', icon: 'rocket-outline' },
  { screen: 'Locations', icon: 'location-outline' },
  { screen: 'Sites', icon: 'qr-code-outline' },
  { screen: 'WorkCalendar', icon: 'calendar-outline' },
  { screen: 'PublishSlips', icon: 'receipt-outline' },
  { screen: 'AttendanceExport', icon: 'download-outline' },
];

export function Home() {
  const { t } = useTranslation();
  const home = useHome();

  return (
    <Screen headerless onRefresh={home.refresh}>
      <GreetingPanel employee={home.employee} />
      {home.isHr && <HrNotices home={home} />}
      {home.isHr && <CompanyDayPanel />}
      <TodayPanel today={home.today}>
        <ClockActions home={home} />
      </TodayPanel>
      {home.leadsTeam && !home.isHr && <CompanyDayPanel />}
      {home.isHr && (
        <TilePanel
          title={t('home.hrTools')}
          icon="briefcase-outline"
          tone="accent"
          tiles={hrTiles(home)}
          open={home.open}
        />
      )}
      <SummaryPanel home={home} />
      <TilePanel
        title={t('home.workplace')}
        icon="business-outline"
        tiles={workplaceTiles(home)}
        open={home.open}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { refreshAttendance, useServerClock } from '../../queries/attendance';
import { useFreshProfile } from '../../queries/employees';
import { refreshInbox } from '../../queries/inbox';
import { useRequestCounts } from '../../queries/requests';
import { reviewCountsQuery } from '../../queries/review';
import { refreshServer } from '../../queries/server';
import { useLatestSlip } from '../../queries/slips';
import { useEmployee, useIsHr } from '../common/useEmployee';
import { useRefetchOnReturn } from '../common/useRefetchOnReturn';
import { useToday } from './useToday';

/** HR learns from these counts that someone is blocked, so they are kept current while Home stays open. */
const REVIEW_POLL_MS = 60_000;

export function useHome() {
  const navigation = useNavigation();
  const employee = useEmployee();
  const isHr = useIsHr();
  const profile = useFreshProfile();
  const today = useToday();
  const requests = useRequestCounts();
  const slip = useLatestSlip();
  const polledByHr = { enabled: isHr, refetchInterval: REVIEW_POLL_MS };
  const review = useQuery({ ...reviewCountsQuery, ...polledByHr });
  const serverClock = useServerClock(polledByHr);

  const summaries = [today, requests, slip, ...(isHr ? [review, serverClock] : [])];
  const refetchAll = (queries) =>
    Promise.all(queries.map((query) => query.refetch({ cancelRefetch: false })));
  useRefetchOnReturn(() => refetchAll(summaries));

  const byFace = employee.workMode === 'head_office';
  return {
    employee,
    isHr,
    byFace,
    leadsTeam: isHr || employee.role === 'supervisor' || Boolean(employee.hasReports),
    mustEnrol: byFace && employee.faceStatus !== 'approved' && !employee.facePending,
    today,
    requestCounts: requests.data,
    latestSlip: slip.data,
    reviewCounts: review.data,
    phonesAheadMinutes: serverClock.data?.phonesAheadMinutes,
    refresh: () =>
      Promise.all([
        refreshAttendance(),
        refreshInbox(),
        refreshServer(),
        refetchAll([profile, ...summaries]),
      ]),
    open: (screen, params) => navigation.navigate(screen, params),
    clock: (kind) => navigation.navigate(byFace ? 'HeadOfficeClock' : 'OperationalClock', { kind }),
  };
}

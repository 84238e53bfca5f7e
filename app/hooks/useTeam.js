import { fetchAwaitingDecision, fetchTeamToday } from '../services/api/requests';
import { usePagedQuery } from './usePagedQuery';

export const useAwaitingDecision = () => usePagedQuery(['requests', 'awaiting'], fetchAwaitingDecision);

export const useTeamToday = () => usePagedQuery(['requests', 'team-today'], fetchTeamToday);

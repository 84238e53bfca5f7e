import { useQuery } from '@tanstack/react-query';
import { fetchPunch } from '../services/api/attendance';

export const usePunchRecord = (id) =>
  useQuery({ queryKey: ['attendance', 'record', id], queryFn: () => fetchPunch(id) });

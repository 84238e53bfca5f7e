import { queryClient } from '../services/queryClient';

/** Every query that a punch or a decision about one can change starts with this key. */
export const attendanceKey = (...parts) => ['attendance', ...parts];

export const refreshAttendance = () => queryClient.invalidateQueries({ queryKey: attendanceKey() });

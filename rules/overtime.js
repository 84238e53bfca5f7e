import { plusDays } from './localTime.js';

export const LEAST_OVERTIME_HOURS = 0.5;
export const MOST_OVERTIME_HOURS = 6;

const DAY_MINUTES = 24 * 60;

const minuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** An end time before the start time is on the next day. */
export const endsNextDay = ({ startTime, endTime }) => endTime < startTime;

export const overtimeEndDate = (overtime) => plusDays(overtime.startDate, endsNextDay(overtime) ? 1 : 0);

/** Hours by the wall clock, to two decimals, which keeps every minute distinct. */
export function overtimeHours({ startTime, endTime }) {
  const minutes = (minuteOfDay(endTime) - minuteOfDay(startTime) + DAY_MINUTES) % DAY_MINUTES;
  return Math.round((minutes * 100) / 60) / 100;
}

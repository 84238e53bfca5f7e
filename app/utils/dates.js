import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Days (`YYYY-MM-DD`), months (`YYYY-MM`) and times (`HH:mm`) are wall-clock text with no zone, so they read
// the same on a phone set to any zone.

export const toDay = (date = new Date()) => lightFormat(date, 'yyyy-MM-dd');
export const toMonth = (date = new Date()) => lightFormat(date, 'yyyy-MM');
export const toTime = (date = new Date()) => lightFormat(date, 'HH:mm');
export const shiftMonth = (month, by) => toMonth(addMonths(parseISO(month), by));

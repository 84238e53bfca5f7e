export { readCalendar } from '../calendar/calendar.js';

export { settleTimeZone } from '../calendar/company.js';

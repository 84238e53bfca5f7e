import { toMonth } from './dates';

/** This month for pay, this year for a holiday bonus. */
export const currentPeriodOf = (type) => (type === 'pay' ? toMonth() : toMonth().slice(0, 4));

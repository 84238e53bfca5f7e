import { STRIKES_TO_BLOCK } from '../../rules/verdict.js';
import { formatFullDay } from '../../rules/writtenDate.js';
import { activeAdministrators } from '../auth/access.js';
import { tell } from '../inbox/tell.js';
import { wallClockOf } from './records.js';

/** A strike is an unrecognised face that HR has not cleared since. They count by the calendar, not by the shift. */
export const strikesOn = (date, punches) =>
  punches.filter((punch) => punch.strike && wallClockOf(punch).date === date);

export const isBlockedOn = (date, punches) => strikesOn(date, punches).length >= STRIKES_TO_BLOCK;

export async function tellHrOfBlock(trx, now, { fullName, employeeNo }, date) {
  const message = {
    about: 'review',
    tone: 'error',
    title: `Clocking blocked: ${fullName}`,
    text: `${fullName} (${employeeNo}) was not recognised three times on ${formatFullDay(date)} and cannot clock for the rest of that day. Open Flag review to see the pictures, unblock them or enter their punch.`,
  };
  const administrators = await activeAdministrators(trx);
  await tell(
    trx,
    now,
    administrators.map(({ id }) => ({ ...message, to: id })),
  );
}

import { STRIKES_TO_BLOCK } from '../../rules/verdict.js';
import { activeAdministrators } from '../auth/access.js';

/** A strike is an unrecognised face that HR has not cleared since. */
export const isBlocked = (dayPunches) => dayPunches.filter(({ strike }) => strike).length >= STRIKES_TO_BLOCK;

export async function tellHrOfBlock({ db, mailer }, { fullName, employeeNo }, date) {
  if (!mailer) return;
  // Not awaited: a slow mail server must not hold up the verdict, and the review list shows the block anyway.
  for (const { email } of await activeAdministrators(db)) {
    mailer.send({
      to: email,
      subject: `Clocking blocked: ${fullName}`,
      text: `${fullName} (${employeeNo}) was not recognised three times on ${date} and cannot clock for the rest of that day.\n\nOpen Flag review to see the pictures, unblock them or enter their punch.`,
    });
  }
}

import { array, number, object, string } from 'yup';
import { optionalText, requiredText, textOrNull } from './formFields.js';
import { plusDays } from './localTime.js';
import { WEEKDAYS } from './workingDays.js';

export const FIRST_DATE = '2000-01-01';
export const LAST_DATE = '2099-12-31';

/** `Date` reads 30 February as a day in March, so a real date is one that reads back the same. */
export const isCalendarDate = (date) =>
  /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(date) && plusDays(date, 0) === date;

const inCalendar = {
  message: 'Choose a date from 2000 to 2099',
  params: { code: 'invalid_date' },
  test: (date) => !date || isCalendarDate(date),
};

export const dateField = (whenMissing) => string().required(whenMissing).test(inCalendar);

export const optionalDate = () => textOrNull().test(inCalendar);

/** The zone that servers come with, in which hardly anyone works. */
export const isServerZone = (timeZone) => /^(Etc\/)?(UTC|GMT|Unknown)$/.test(timeZone);

// Only the server checks that a zone exists: a phone's list of zones may be incomplete.
export const companyForm = object({
  name: optionalText(100).default(''),
  timeZone: requiredText(60, 'Enter a time zone such as Asia/Jakarta'),
});

export const holidayForm = object({
  date: dateField('Choose the date'),
  name: requiredText(100, 'Enter the holiday’s name'),
});

const NO_WORKING_DAY = 'Choose at least one working day';

export const workWeekForm = object({
  workWeek: array(number().oneOf(WEEKDAYS, 'Use 1 for Monday to 7 for Sunday'))
    .required(NO_WORKING_DAY)
    .min(1, NO_WORKING_DAY),
  startsOn: optionalDate(),
});

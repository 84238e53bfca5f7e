import { mixed, object, string } from 'yup';
import { dateField } from './calendarForms.js';
import { optionalText } from './formFields.js';
import { isTime, measureRequest, REQUEST_CHECKS } from './requestChecks.js';

export const REQUEST_TYPES = ['sick', 'leave', 'overtime'];
/** They say why someone is away. All draw on the one balance. */
export const LEAVE_TYPES = ['annual', 'personal', 'other'];

const timeField = (whenMissing) =>
  string()
    .required(whenMissing)
    .test('time', 'Use a time such as 18:30', (time) => !time || isTime(time));

const startDate = dateField('Choose the start date');
const endDate = dateField('Choose the end date');
const note = optionalText(1000).default('');

const FIELDS_BY_TYPE = {
  // In the app, `attachmentKey` holds the chosen file until it is uploaded.
  sick: { startDate, endDate, note, attachmentKey: mixed().nullable() },
  leave: {
    leaveType: string().oneOf(LEAVE_TYPES, 'Choose annual, personal or other leave').default('annual'),
    startDate,
    endDate,
    note,
  },
  overtime: {
    startDate: dateField('Choose the date'),
    startTime: timeField('Choose the start time'),
    endTime: timeField('Choose the end time'),
    note,
  },
};

/**
 * The form for one type of request. Leave is checked against `calendar` and `balance` when they are given:
 * a phone that could not load them leaves those checks to the server.
 */
export function requestForm(type, { calendar, balance } = {}) {
  const withCheck = (fields, { code, field, problem }) => ({
    ...fields,
    [field]: fields[field].test({
      name: code,
      params: { code },
      test(_, { parent, createError }) {
        const message = problem({ ...parent, ...measureRequest(type, parent, calendar), balance });
        return !message || createError({ message });
      },
    }),
  });
  return object(REQUEST_CHECKS[type].reduce(withCheck, FIELDS_BY_TYPE[type]));
}

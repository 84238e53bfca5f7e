import { REQUEST_TYPES } from '../../rules/requestForms.js';
import * as s from '../http/schema.js';

const optional = s.nullable(s.string);

export const type = s.oneOf(...REQUEST_TYPES);
export const status = s.oneOf('pending', 'approved', 'rejected', 'cancelled');

export const newRequest = s.object(
  {
    type,
    leaveType: s.nullable(s.id),
    startDate: s.date,
    endDate: s.nullable(s.date),
    startTime: s.nullable(s.time),
    endTime: s.nullable(s.time),
    note: s.nullable(s.text),
    attachmentKey: s.nullable(s.id),
  },
  ['type'],
);

export const decision = s.object(
  {
    status: s.oneOf('approved', 'rejected', 'cancelled'),
    reason: s.nullable(s.text),
    days: { ...s.nullable(s.integer), description: 'The days of leave that the approver was shown' },
  },
  ['status'],
);

export const listedRequest = s.object({
  id: s.string,
  employeeId: s.string,
  employeeName: s.string,
  supervisorName: optional,
  balanceDays: s.number,
  type,
  leaveType: optional,
  startDate: s.string,
  endDate: s.string,
  startTime: optional,
  endTime: optional,
  days: s.nullable(s.number),
  hours: s.nullable(s.number),
  note: s.string,
  attachmentKey: optional,
  attachmentType: optional,
  status,
  approverId: optional,
  approverName: optional,
  decisionReason: optional,
  createdAt: s.string,
  decidedAt: optional,
});

export const request = s.object({
  ...listedRequest.properties,
  mayDecide: s.boolean,
  mayCancel: s.boolean,
  mayChangeDays: s.boolean,
});

const { id, leaveType, startDate, endDate, startTime, endTime, days, hours } = listedRequest.properties;
const neighbours = s.arrayOf(
  s.object({ id, type, leaveType, status, startDate, endDate, startTime, endTime, days, hours }),
);

export const requestInSurroundings = s.object({
  ...request.properties,
  shifts: s.arrayOf(s.object({ date: s.string, in: optional, out: optional, hours, status: s.string })),
  clashing: neighbours,
  adjoining: neighbours,
  leaveDays: s.arrayOf(
    s.object({
      date: s.string,
      charged: s.boolean,
      workingDay: s.boolean,
      clash: s.nullable(s.oneOf('sick', 'worked', 'day_off', 'not_charged')),
    }),
  ),
});

export const leaveDay = s.object({ date: s.date, charged: s.boolean, reason: s.text }, ['date', 'charged']);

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
  { status: s.oneOf('approved', 'rejected', 'cancelled'), reason: s.nullable(s.text) },
  ['status'],
);

export const listedRequest = s.object({
  id: s.string,
  employeeId: s.string,
  employeeName: s.string,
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

export const request = s.object({ ...listedRequest.properties, mayDecide: s.boolean, mayCancel: s.boolean });

export const teamMember = s.object({
  employee: s.object({ id: s.string, fullName: s.string, position: s.string }),
  date: s.string,
  day: s.nullable(s.object({ in: optional, out: optional, hours: s.nullable(s.number), status: s.string })),
  openYesterday: s.nullable(s.object({ date: s.string, in: s.string })),
  absence: s.nullable(s.object({ id: s.string, type, status, startDate: s.string, endDate: s.string })),
});

import { LINE_KINDS, SLIP_TYPES } from '../../rules/slipForm.js';
import {
  arrayOf,
  boolean,
  id,
  idParams,
  integer,
  nullable,
  number,
  object,
  oneOf,
  pageOf,
  pageQuery,
  string,
  text,
} from '../http/schema.js';
import { publishSlip, withdrawPeriod, withdrawSlip } from './publishing.js';
import { findLatestSlip, listSlips, viewSlip } from './queries.js';

const type = oneOf(...SLIP_TYPES);
const line = object({ label: text, amount: number, kind: oneOf(...LINE_KINDS) }, ['label', 'amount', 'kind']);

// Lists carry no amounts: the app shows them before it asks for the passcode.
const summary = object({
  id: string,
  employeeId: string,
  employeeName: string,
  employeeNo: string,
  type,
  period: string,
  currency: string,
  fileKey: string,
  publishedAt: string,
  withdrawn: boolean,
  withdrawnAt: nullable(string),
  withdrawalReason: nullable(string),
});

const slip = object({
  ...summary.properties,
  companyName: string,
  position: string,
  department: string,
  lines: arrayOf(line),
  totalEarnings: number,
  totalDeductions: number,
  net: number,
});

export function slipRoutes(api, parts) {
  api.post(
    '/slips',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Publish one employee’s slip. Amounts are in major units',
        body: object(
          {
            employeeId: id,
            type,
            period: text,
            currency: text,
            lines: arrayOf(line, { maxItems: 1000 }),
            fileKey: nullable(id),
            replaces: { ...id, description: 'A slip of this employee’s to withdraw in the same step' },
          },
          ['employeeId', 'type', 'period', 'currency', 'lines'],
        ),
        response: { 201: slip },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await publishSlip(parts, caller, body)),
  );

  api.post(
    '/slips/withdrawals',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Withdraw all of a period’s slips. They stay on record for HR',
        body: object({ type, period: text, reason: text }, ['type', 'period']),
        response: { 200: object({ withdrawn: integer }) },
      },
    },
    ({ caller, body }) => withdrawPeriod(parts, caller, body),
  );

  api.get(
    '/slips',
    {
      schema: {
        summary: 'Own slips, without amounts. With employeeId or all, HR gets others’ and withdrawn ones',
        querystring: pageQuery({ type, period: id, employeeId: id, all: oneOf('true', 'false') }),
        response: { 200: pageOf(summary) },
      },
    },
    ({ caller, query }) => listSlips(parts, caller, query),
  );

  api.get(
    '/slips/latest',
    {
      schema: {
        summary: 'The caller’s latest slip, without amounts',
        response: { 200: object({ slip: nullable(object({ id: string, type, period: string })) }) },
      },
    },
    async ({ caller }) => ({ slip: await findLatestSlip(parts, caller) }),
  );

  api.get(
    '/slips/:id',
    { schema: { summary: 'One slip, for its employee or HR', params: idParams, response: { 200: slip } } },
    ({ caller, params }) => viewSlip(parts, caller, params.id),
  );

  api.patch(
    '/slips/:id',
    {
      config: { access: 'hr' },
      schema: {
        summary: 'Withdraw a slip. It stays on record for HR',
        params: idParams,
        body: object({ withdrawn: { ...boolean, enum: [true] }, reason: text }, ['withdrawn']),
        response: { 200: slip },
      },
    },
    ({ caller, params, body }) => withdrawSlip(parts, caller, params.id, body),
  );
}

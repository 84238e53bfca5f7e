import { Readable } from 'node:stream';
import { countCalendarDays } from '../../../rules/workingDays.js';
import { companyToday } from '../../calendar/company.js';
import { noteExport } from '../../exportLog/exportLog.js';
import { malformed, refusedField } from '../../http/refusal.js';
import * as s from '../../http/schema.js';
import { sendCsv } from '../../sheets/csvFile.js';
import { lastDateOf } from '../history.js';
import { exportAttendance } from './exportAttendance.js';

const LONGEST_RANGE_DAYS = 366;

/** The dates that a query names, by `month` or by `from` and `to`. */
export function rangeOf({ month, from, to }) {
  if (month ? from || to : !(from && to)) throw malformed('Give a month, or both from and to.');
  if (month) return { from: `${month}-01`, to: lastDateOf(month) };
  if (to < from) throw refusedField('to', 'end_before_start', 'The last date must be on or after the first.');
  if (countCalendarDays(from, to) > LONGEST_RANGE_DAYS) {
    throw refusedField('to', 'range_too_long', `An export covers at most ${LONGEST_RANGE_DAYS} days.`);
  }
  return { from, to };
}

export function exportRoutes(api, parts) {
  api.get(
    '/attendance/export',
    {
      config: { access: 'hr' },
      schema: {
        summary:
          'Attendance, absence, leave, sickness and overtime for payroll, by shift or as each person’s totals',
        querystring: s.object({
          month: s.month,
          from: s.date,
          to: s.date,
          by: s.oneOf('day', 'employee'),
          decimalMark: s.oneOf('.', ','),
          keepZeros: s.oneOf('true', 'false'),
        }),
        response: { 200: s.fileOf('text/csv') },
      },
    },
    async ({ caller, query }, reply) => {
      const range = rangeOf(query);
      const now = parts.clock.now();
      await noteExport(
        parts.db,
        { actor: caller, now, today: await companyToday(parts.db, now) },
        range.from,
        range.to,
      );
      const name = [
        'attendance',
        query.by === 'employee' && 'totals',
        query.month ?? `${range.from}-to-${range.to}`,
      ];
      const csv = Readable.from(exportAttendance(parts, { ...query, ...range }), { objectMode: false });
      return sendCsv(reply, name.filter(Boolean).join('-'), csv);
    },
  );
}

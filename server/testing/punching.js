import Papa from 'papaparse';
import { expectSuccess } from './apiClient.js';
import { freshPicture, honestPunch, uploadCapture } from './samples.js';
import { DRAWN_SELFIE } from './selfies.js';
import { companyFor } from './testCompany.js';

/** Fields that make a punch late: queued, and sent ten minutes after it was made. */
export const LATE = { offlineQueued: true, sentAfterMs: 600_000 };

export const inJakarta = (when) => `${when.replace(' ', 'T')}+07:00`;

/** HR's entry of a punch at `when`, a date and time on the person's clock. Gives the reply. */
export function enter(hr, { id }, kind, when) {
  const [date, time] = when.split(' ');
  return hr.post('/attendance/manual', { employeeId: id, kind, date, time, reason: 'Seen at work' });
}

/** The rows of the export, by heading. */
export async function exportOf(hr, query) {
  const { bytes } = await hr.get(`/attendance/export?${query}`);
  return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}

/** A company with one worker, whose `punch(fields)` sends an honest punch now and returns its record. */
function withWorker(company, worker, uploadProof) {
  const draft = async (fields = {}) =>
    honestPunch(company.clock.now() - (fields.sentAfterMs ?? 0), { ...(await uploadProof()), ...fields });
  const punch = async (fields) => expectSuccess(await worker.post('/attendance', await draft(fields)));
  const month = async (name = '2027-03') =>
    expectSuccess(await worker.get(`/attendance?month=${name}`)).items;
  const review = async () => expectSuccess(await company.hr.get('/attendance/review')).items;
  /** The same at `when`, a date and time in Jakarta such as '2027-03-01 08:00', which the clock then shows. */
  function punchAt(when, kind, fields) {
    company.clock.set(Date.parse(inJakarta(when)) + (fields?.sentAfterMs ?? 0));
    return punch({ kind, ...fields });
  }
  const today = async () => expectSuccess(await worker.get('/attendance/today'));
  return { ...company, worker, draft, punch, punchAt, month, today, review };
}

export async function headOfficeFor(t, { enrolment = 'approved', ...options } = {}) {
  const company = await companyFor(t, options);
  const worker = await company.hire();
  if (enrolment) await company.enrol(worker, { approve: enrolment === 'approved' });
  return withWorker(company, worker, () => uploadCapture(worker));
}

/** A site at the office. `uploadProof(person)` gives a punch's fields for a scan of its code and a selfie. */
export async function openSite({ hr, office }) {
  const site = expectSuccess(await hr.post('/sites', { name: 'North Yard', locationId: office.id }));
  const { payload, qrVersion } = expectSuccess(await hr.get(`/sites/${site.id}/qr`));
  const uploadProof = async (person) => ({
    siteId: site.id,
    qrVersion,
    qrPayload: payload,
    photoKey: await person.upload(freshPicture(DRAWN_SELFIE)),
  });
  return { site, payload, uploadProof };
}

export async function siteFor(t, options) {
  const company = await companyFor(t, options);
  const worker = await company.hire({ workMode: 'operational', locationId: null });
  const { site, payload, uploadProof } = await openSite(company);
  return { ...withWorker(company, worker, () => uploadProof(worker)), site, payload };
}

/** A record's verdict in one line, such as 'flagged: mock_location'. */
export const verdictOf = ({ status, reasons }) =>
  reasons.length ? `${status}: ${reasons.join(', ')}` : status;

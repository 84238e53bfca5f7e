import { expectSuccess } from './apiClient.js';
import { freshPicture, OFFICE } from './samples.js';

/** Sets a company up through the API, as `hr`. `signIn(employee)` gives a client for a new employee. */
export async function openOffice(hr, signIn) {
  const office = expectSuccess(await hr.post('/locations', OFFICE));
  let hired = 0;

  /** A head office employee, unless `fields` say otherwise: their record, and a client signed in as them. */
  async function hire(fields) {
    hired += 1;
    const defaults = {
      employeeNo: `E${String(hired).padStart(4, '0')}`,
      fullName: `Employee ${hired}`,
      email: `employee${hired}@company.example`,
      workMode: 'head_office',
      locationId: office.id,
      leaveBalanceDays: 12,
    };
    const employee = expectSuccess(await hr.post('/employees', { ...defaults, ...fields }));
    return { ...employee, ...(await signIn(employee)) };
  }

  /** Enrols three pictures and has HR approve them. Returns the reference. */
  async function enrol(person, { pictures = [undefined, undefined, undefined], approve = true } = {}) {
    const photoKeys = await Promise.all(pictures.map((picture) => person.upload(freshPicture(picture))));
    const reference = expectSuccess(await person.post('/face-references', { photoKeys, consent: true }));
    if (!approve) return reference;
    return expectSuccess(await hr.patch(`/face-references/${reference.id}`, { status: 'approved' }));
  }

  return { office, hire, enrol };
}

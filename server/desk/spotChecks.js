import { clockTimeOf } from '../../rules/workDay.js';
import { companyToday } from '../calendar/company.js';
import { mapPage, readPage } from '../db/paging.js';
import { fromJson } from '../db/values.js';

/** A date's accepted punches that have a picture, each with the front photo of the face that it was checked against. */
export async function listSpotChecks({ db, clock }, { date, locationId, ...page }) {
  date ??= await companyToday(db, clock.now());
  const punches = db
    .selectFrom('shifts')
    .innerJoin('attendance', (join) =>
      join.on((eb) => eb('attendance.id', 'in', [eb.ref('shifts.inId'), eb.ref('shifts.outId')])),
    )
    .innerJoin('employees', 'employees.id', 'shifts.employeeId')
    .leftJoin('faceReferences', 'faceReferences.id', 'attendance.faceReferenceId')
    .select(['attendance.id', 'kind', 'timestamp', 'utcOffsetMinutes', 'photoKey', 'photoKeys'])
    .select(['shifts.employeeId', 'fullName as employeeName'])
    .where('shifts.date', '=', date)
    .where('attendance.status', '=', 'accepted')
    .where('photoKey', 'is not', null)
    .$if(locationId != null, (all) => all.where('shifts.locationId', '=', locationId));
  // In the order of the shifts' index: by name, every page would first read the whole day.
  const found = await readPage(punches, page, { by: ['shifts.employeeId', 'timestamp', 'attendance.id'] });
  return {
    date,
    ...mapPage(found, (punch) => ({
      ...punch,
      localTime: clockTimeOf(punch),
      referencePhotoKey: fromJson(punch.photoKeys)?.[0] ?? null,
    })),
  };
}

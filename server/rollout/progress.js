import { sql } from 'kysely';
import { readPage } from '../db/paging.js';

/** The steps to being able to clock in, in order. Site staff enrol no face, so they are ready once signed in. */
export const STAGES = ['notSignedIn', 'notEnrolled', 'awaitingApproval', 'ready'];

const stage = sql`case
  when "firstSignInAt" is null then 'notSignedIn'
  when "workMode" <> 'head_office' then 'ready'
  when exists (select 1 from "faceReferences" where "inForce" = 1 and "employeeId" = "employees"."id") then 'ready'
  when "employees"."id" in (select "employeeId" from "faceReferences" where "status" = 'pending') then 'awaitingApproval'
  else 'notEnrolled' end`;

export const selectStaff = (db, locationId) =>
  db
    .selectFrom('employees')
    .where('employees.active', '=', 1)
    .$if(locationId != null, (all) => all.where('locationId', '=', locationId));

async function countStages(staff) {
  const rows = await staff
    .select([stage.as('stage'), ({ fn }) => fn.countAll().as('count')])
    .groupBy('stage')
    .execute();
  return Object.fromEntries(STAGES.map((name) => [name, rows.find((row) => row.stage === name)?.count ?? 0]));
}

/** How many of the active staff are at each stage, and a page of them by name: at `stage`, or all not yet ready. */
export async function describeRollout({ db }, { stage: wanted, locationId, ...page }) {
  const staff = selectStaff(db, locationId);
  const people = staff
    .leftJoin('locations', 'locations.id', 'employees.locationId')
    .select(['employees.id', 'searchText', 'fullName', 'employeeNo', 'department'])
    .select(['locations.name as locationName', stage.as('stage')])
    .where(stage, wanted ? '=' : '<>', wanted ?? 'ready');
  return {
    counts: await countStages(staff),
    ...(await readPage(people, page, { by: ['searchText', 'employees.id'] })),
  };
}

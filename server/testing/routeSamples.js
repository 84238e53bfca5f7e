import { shiftDate } from '../../rules/localTime.js';
import { expectSuccess, formWithFile } from './apiClient.js';
import { freshPicture, honestPunch, OFFICE, samplePdf } from './samples.js';
import { csv } from './sheets.js';

export const PASSWORD = 'kopi susu pagi';
const reason = 'Checked with the supervisor';

/** Samples never repeat a number, date or period, which the server would refuse. */
function sequence(valueAt) {
  let count = 0;
  return () => valueAt((count += 1));
}
const next = sequence((count) => count);
const pastDate = sequence((count) => shiftDate('2020-01-01', -count));
const comingWeekday = sequence((count) => shiftDate('2028-01-03', 7 * Math.floor(count / 5) + (count % 5)));
const comingSunday = sequence((count) => shiftDate('2028-01-02', 7 * count));
const newPeriod = sequence((count) => shiftDate('2028-01-01', 31 * count).slice(0, 7));

const made = async (reply) => expectSuccess(await reply);

const newEmployee = (number = next()) => ({
  employeeNo: `N${number}`,
  fullName: `Newcomer ${number}`,
  email: `newcomer${number}@company.example`,
  workMode: 'operational',
});
const newSlip = ({ owner }) => ({
  employeeId: owner.id,
  type: 'pay',
  period: newPeriod(),
  currency: 'USD',
  lines: [{ label: 'Salary', amount: 1200.1, kind: 'earning' }],
});
const newLeave = (date = comingWeekday()) => ({
  type: 'leave',
  startDate: date,
  endDate: date,
});
const newHoliday = () => ({ date: comingSunday(), name: 'Founding day' });
const newEntry = ({ owner }) => ({
  employeeId: owner.id,
  kind: 'in',
  date: pastDate(),
  time: '08:00',
  reason,
});

async function newEnrolment({ faces = [undefined, undefined, undefined] }, person) {
  const photoKeys = await Promise.all(faces.map((face) => person.upload(freshPicture(face))));
  return { photoKeys, consent: true };
}
const newPunch = async ({ now, uploadProof }, person) => {
  const proof = await uploadProof(person);
  return honestPunch(now(), proof);
};

const addEmployee = (world) => made(world.hr.post('/employees', newEmployee()));
const addSite = (world) => made(world.hr.post('/sites', { name: 'Depot', locationId: world.office.id }));
const addPunch = async (world) => made(world.owner.post('/attendance', await newPunch(world, world.owner)));
const addLeave = (world) => made(world.owner.post('/requests', newLeave()));
const addSlip = (world, fields) => made(world.hr.post('/slips', { ...newSlip(world), ...fields }));
const addEnrolment = async (world) =>
  made(world.owner.post('/face-references', await newEnrolment(world, world.owner)));

async function addSickNote({ owner }) {
  const attachmentKey = await owner.upload(samplePdf());
  return made(owner.post('/requests', { ...newLeave(), type: 'sick', attachmentKey }));
}
async function newCode(world) {
  const { id, email } = await addEmployee(world);
  return { email, ...(await made(world.hr.post(`/employees/${id}/sign-in-code`))) };
}
async function newSession(world) {
  const { refreshToken } = await made(world.hr.post('/auth/otp/verify', await newCode(world)));
  return { refreshToken };
}

/**
 * A good request for every route, about the records of `world.owner`. Each sample makes what it needs through
 * the API and gives `{id, query, body}`; `id` fills the route's parameter. Words after a route name a variant.
 * `world` is `{hr, owner, office, site, payload, uploadProof, now, month, faces}`, and `caller` is who will send it.
 */
export const ROUTE_SAMPLES = {
  'GET /health': () => ({}),
  'GET /openapi.json': () => ({}),
  'GET /auth/options': () => ({}),
  'POST /auth/login': ({ owner }) => ({ body: { email: owner.email, password: PASSWORD } }),
  'POST /auth/otp/request': async (world) => ({ body: { email: (await addEmployee(world)).email } }),
  'POST /auth/otp/verify': async (world) => ({ body: await newCode(world) }),
  'POST /auth/refresh': async (world) => ({ body: await newSession(world) }),
  'POST /auth/logout': async (world) => ({ body: await newSession(world) }),

  'GET /me': () => ({}),
  'PATCH /me': () => ({ body: { phone: `0812 ${next()}` } }),
  'PUT /me/password': () => ({ body: { password: PASSWORD, currentPassword: PASSWORD } }),
  'POST /me/password/confirm': () => ({ body: { password: PASSWORD } }),

  'GET /employees': () => ({}),
  'GET /employees searching': () => ({ query: { q: 'yusuf wijaya' } }),
  'GET /employees/{id}': ({ owner }) => ({ id: owner.id }),
  'POST /employees': () => ({ body: newEmployee() }),
  'PATCH /employees/{id}': ({ owner }) => ({ id: owner.id, body: { position: `Officer ${next()}`, reason } }),
  'POST /employees/{id}/sign-in-code': ({ owner }) => ({ id: owner.id }),
  'POST /employees/{id}/unblock': ({ owner }) => ({ id: owner.id, body: { reason } }),
  'POST /employees/import': () => ({ body: formWithFile(csv([newEmployee()])) }),
  'GET /employees/import/template': () => ({}),
  'POST /employees/sign-in-codes': async (world) => (await addEmployee(world)) && {},

  'GET /locations': () => ({}),
  'GET /locations/{id}': ({ office }) => ({ id: office.id }),
  'POST /locations': () => ({ body: OFFICE }),
  'PATCH /locations/{id}': ({ office }) => ({ id: office.id, body: { radiusM: 100 + (next() % 400) } }),
  'GET /sites': () => ({}),
  'GET /sites/{id}': ({ site }) => ({ id: site.id }),
  'POST /sites': ({ office }) => ({ body: { name: 'Depot', locationId: office.id } }),
  'PATCH /sites/{id}': ({ site }) => ({ id: site.id, body: { name: `Yard ${next()}` } }),
  'GET /sites/{id}/qr': ({ site }) => ({ id: site.id }),
  'GET /sites/{id}/sheet': ({ site }) => ({ id: site.id }),
  'POST /sites/{id}/rotate': async (world) => ({ id: (await addSite(world)).id }),
  'POST /sites/verify': ({ payload }) => ({ body: { payload } }),

  'POST /media': ({ faces }) => ({ body: formWithFile(freshPicture(faces?.[0])) }),
  'GET /media/{key} unattached': async ({ owner }) => ({ id: await owner.upload(freshPicture()) }),
  'GET /media/{key} of a punch': async (world) => ({ id: (await addPunch(world)).photoKey }),
  'GET /media/{key} of an enrolment': async (world) => ({ id: (await addEnrolment(world)).photoKeys[0] }),
  'GET /media/{key} of a sick note': async (world) => ({ id: (await addSickNote(world)).attachmentKey }),
  'GET /media/{key} of a slip': async (world) => ({ id: (await addSlip(world)).fileKey }),
  'GET /media/{key} of a slip from HR': async (world) => ({
    id: (await addSlip(world, { fileKey: await world.hr.upload(samplePdf()) })).fileKey,
  }),

  'POST /face-references': async (world, caller) => ({ body: await newEnrolment(world, caller) }),
  'GET /face-references': () => ({ query: { status: 'pending' } }),
  'PATCH /face-references/{id}': async (world) => ({
    id: (await addEnrolment(world)).id,
    body: { status: 'approved' },
  }),

  'POST /attendance': async (world, caller) => ({ body: await newPunch(world, caller) }),
  'GET /attendance': ({ owner, month }) => ({ query: { month, employeeId: owner.id } }),
  'GET /attendance/today': () => ({}),
  'GET /attendance/{id}': async (world) => ({ id: (await addPunch(world)).id }),
  'PATCH /attendance/{id}': async (world) => ({
    id: (await addPunch(world)).id,
    body: { status: 'rejected', reason },
  }),
  'POST /attendance/manual': (world) => ({ body: newEntry(world) }),
  'GET /attendance/review': () => ({}),
  'GET /attendance/review/counts': () => ({}),
  'GET /attendance/export': ({ month }) => ({ query: { month } }),

  'GET /calendar': () => ({}),
  'PATCH /calendar': () => ({ body: { workWeek: [1, 2, 3, 4, 5] } }),
  'GET /holidays': () => ({ query: { year: '2028' } }),
  'POST /holidays': () => ({ body: newHoliday() }),
  'PATCH /holidays/{id}': async ({ hr }) => ({
    id: (await made(hr.post('/holidays', newHoliday()))).id,
    body: { withdrawn: true },
  }),
  'POST /requests': () => ({ body: newLeave() }),
  'GET /requests': ({ owner }) => ({ query: { employeeId: owner.id } }),
  'GET /requests/counts': () => ({}),
  'GET /requests/balance': () => ({}),
  'GET /requests/{id}': async (world) => ({ id: (await addLeave(world)).id }),
  'PATCH /requests/{id} approving': async (world) => ({
    id: (await addLeave(world)).id,
    body: { status: 'approved' },
  }),
  'PATCH /requests/{id} cancelling': async (world) => ({
    id: (await addLeave(world)).id,
    body: { status: 'cancelled' },
  }),
  'GET /team/pending': () => ({}),
  'GET /team/today': () => ({}),

  'POST /slips': (world) => ({ body: newSlip(world) }),
  'POST /slips/import': ({ owner }) => ({
    body: formWithFile(csv([{ employeeNo: owner.employeeNo, Salary: '1200.10' }]), {
      type: 'pay',
      period: newPeriod(),
      currency: 'USD',
    }),
  }),
  'GET /slips': ({ owner }) => ({ query: { type: 'pay', employeeId: owner.id } }),
  'GET /slips for everyone': () => ({ query: { all: 'true' } }),
  'GET /slips/latest': () => ({}),
  'GET /slips/{id}': async (world) => ({ id: (await addSlip(world)).id }),
  'PATCH /slips/{id}': async (world) => ({
    id: (await addSlip(world)).id,
    body: { withdrawn: true, reason },
  }),

  'GET /audit': ({ owner }) => ({ query: { entityId: owner.id } }),
};

/** A sample's `[method, url, body]`, ready for a client's `call`. */
export function requestFor(name, { id, query, body }) {
  const [method, route] = name.split(' ');
  const path = route.replace(/\{\w+\}/, () => encodeURIComponent(id));
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path, body];
}

/** The routes that the server publishes and the samples leave out. */
export async function routesWithoutSample(client) {
  const { paths } = await made(client.get('/openapi.json'));
  const sampled = Object.keys(ROUTE_SAMPLES).map((name) => name.split(' ', 2).join(' '));
  return Object.entries(paths)
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`))
    .filter((route) => !sampled.includes(route));
}

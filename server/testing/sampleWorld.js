import { expectSuccess } from './apiClient.js';
import { openSite } from './punching.js';
import { PASSWORD } from './routeSamples.js';
import { companyFor, NO_RATE_LIMITS } from './testCompany.js';

const ENDLESS_ALLOWANCES = { files: Infinity, bytes: Infinity, punches: Infinity, enrolments: Infinity };

/** A company for the route samples, with one caller of each kind that can act. */
export async function sampleWorldFor(t, options) {
  const company = await companyFor(t, {
    mailer: { send: async () => true },
    rateLimits: NO_RATE_LIMITS,
    ...options,
  });
  // A few accounts send every sample and its malformed variants, on one day.
  company.parts.allowances = ENDLESS_ALLOWANCES;
  const hire = (fields) => company.hire({ workMode: 'operational', leaveBalanceDays: 900, ...fields });
  const supervisor = await hire({ role: 'supervisor' });
  const otherSupervisor = await hire({ role: 'supervisor' });
  await hire({ supervisorId: otherSupervisor.id });
  const callers = {
    owner: await hire({ supervisorId: supervisor.id }),
    colleague: await hire({ supervisorId: supervisor.id }),
    supervisor,
    otherSupervisor,
    hr: company.hr,
  };
  expectSuccess(await company.hr.patch(`/employees/${company.hr.id}`, { leaveBalanceDays: 900 }));
  for (const caller of Object.values(callers))
    expectSuccess(await caller.put('/me/password', { password: PASSWORD }));
  return {
    ...company,
    ...(await openSite(company)),
    ...callers,
    callers,
    now: company.clock.now,
    month: '2027-03',
  };
}

import { expectSuccess } from '../../server/testing/apiClient.js';
import { honestPunch, uploadCapture } from '../../server/testing/samples.js';

/** For `phoneOf`: HR's browser window. */
export const AT_A_DESK = { viewport: { width: 1280, height: 800 } };

/** What the staff of a test company do through the API, for HR to find on the screens. */
export function staffOf(company) {
  const { hr, clock, faceCheck } = company;
  return {
    /** Sets the clock by Jakarta's wall, on a day of March 2027. */
    at: (day, time) => clock.set(`2027-03-${day}T${time}:00+07:00`),
    async hire(fullName, fields) {
      const person = await company.hire({ fullName, ...fields });
      await company.enrol(person);
      return person;
    },
    async punch(person, { faceScore = 0.93, ...fields } = {}) {
      faceCheck.answer({ faceScore });
      const made = clock.now() - (fields.sentAfterMs ?? 0);
      const punch = honestPunch(made, { ...(await uploadCapture(person)), ...fields });
      return expectSuccess(await person.post('/attendance', punch));
    },
    recordOf: async ({ id }) => expectSuccess(await hr.get(`/attendance/${id}`)),
    daysOf: async (person, month = '2027-03') =>
      expectSuccess(await person.get(`/attendance?month=${month}`)).items,
  };
}

import { formWithFile } from '../apiClient.js';
import { OWNER, OWNER_AND_HR, OWNER_AND_SUPERIORS, SIGNED_IN } from '../sampleKit.js';
import { freshPicture, samplePdf } from '../samples.js';
import { addPunch } from './attendance.js';
import { addEnrolment } from './faces.js';
import { addSickNote } from './requests.js';
import { addSlip } from './slips.js';

export const SAMPLES = {
  'POST /media': [SIGNED_IN, ({ faces }) => ({ body: formWithFile(freshPicture(faces?.[0])) })],
  'POST /media/frames': [SIGNED_IN, ({ faces }) => ({ body: formWithFile(freshPicture(faces?.[0])) })],
  'GET /media/{key} unattached': [OWNER, async ({ owner }) => ({ id: await owner.upload(freshPicture()) })],
  'GET /media/{key} of a punch': [
    OWNER_AND_SUPERIORS,
    async (world) => ({ id: (await addPunch(world)).photoKey }),
  ],
  'GET /media/{key} of an enrolment': [
    OWNER_AND_HR,
    async (world) => ({ id: (await addEnrolment(world)).photoKeys[0] }),
  ],
  'GET /media/{key} of a sick note': [
    OWNER_AND_SUPERIORS,
    async (world) => ({ id: (await addSickNote(world)).attachmentKey }),
  ],
  'GET /media/{key} of a slip': [OWNER_AND_HR, async (world) => ({ id: (await addSlip(world)).fileKey })],
  'GET /media/{key} of a slip from HR': [
    OWNER_AND_HR,
    async (world) => ({
      id: (await addSlip(world, { fileKey: await world.hr.upload(samplePdf()) })).fileKey,
    }),
  ],
};

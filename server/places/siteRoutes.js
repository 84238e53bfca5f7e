import { PDF } from '../../rules/documents.js';
import { boolean, fileOf, id, idParams, integer, number, object, string, text } from '../http/schema.js';
import { addPlaceRoutes } from './placeRoutes.js';
import { currentPayload, verifySiteCode } from './siteCodes.js';
import { getSite, listSites, rotateSite, saveSite } from './sites.js';
import { renderSiteSheet } from './siteSheet.js';

const fields = { name: text, locationId: id, active: boolean };
/** What a site takes from its location. */
const surroundings = {
  locationActive: boolean,
  latitude: number,
  longitude: number,
  radiusM: number,
  timeZone: string,
  utcOffsetMinutes: integer,
};
// Replies hold only these fields, so `qrSecret` stays on the server.
const site = object({ id: string, ...fields, locationName: string, qrVersion: integer, ...surroundings });

const codeRoute = (summary) => ({
  config: { access: 'hr' },
  schema: { summary, params: idParams, response: { 200: object({ ...site.properties, payload: string }) } },
});
const withPayload = (record) => ({ ...record, payload: currentPayload(record) });

export function siteRoutes(api, parts) {
  addPlaceRoutes(api, parts, {
    name: 'site',
    fields,
    required: ['name', 'locationId'],
    record: site,
    list: listSites,
    get: getSite,
    save: saveSite,
  });

  api.get('/sites/:id/qr', codeRoute('The site’s current code'), async ({ params }) =>
    withPayload(await getSite(parts.db, params.id)),
  );

  api.post(
    '/sites/:id/rotate',
    codeRoute('Replace the code, outdating every print'),
    async ({ caller, params }) => withPayload(await rotateSite(parts, caller, params.id)),
  );

  api.get(
    '/sites/:id/sheet',
    {
      config: { access: 'hr' },
      schema: { summary: 'The code as a page to print', params: idParams, response: { 200: fileOf(PDF) } },
    },
    async ({ params }, reply) => {
      const sheet = await renderSiteSheet(await getSite(parts.db, params.id));
      return reply.type(PDF).send(sheet);
    },
  );

  api.post(
    '/sites/verify',
    {
      schema: {
        summary: 'Check a scanned code',
        body: object({ payload: text }, ['payload']),
        response: { 200: object({ siteId: string, name: string, qrVersion: integer, ...surroundings }) },
      },
    },
    ({ body }) => verifySiteCode(parts, body.payload),
  );
}

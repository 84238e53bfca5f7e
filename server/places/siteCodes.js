import { createHmac, timingSafeEqual } from 'node:crypto';
import { REASON_MESSAGES } from '../../rules/reasons.js';
import { readSiteCode, writeSiteCode } from '../../rules/siteCode.js';
import { refused } from '../http/refusal.js';
import { findSite, withOffset } from './sites.js';

// Half the digest keeps the printed code coarse enough to scan from a wall.
const SIGNATURE_BYTES = 16;

const SITE_INACTIVE = 'This site is not active, so nobody can clock here. Ask HR';

const signatureOf = (site, qrVersion) =>
  createHmac('sha256', site.qrSecret)
    .update(`${site.id}.${qrVersion}`)
    .digest()
    .toString('base64url', 0, SIGNATURE_BYTES);

export const currentPayload = (site) =>
  writeSiteCode({ siteId: site.id, qrVersion: site.qrVersion, signature: signatureOf(site, site.qrVersion) });

/** `{problem, site, qrVersion, retiredAt}`. A code that we did not sign names no site. */
export async function checkSiteCode(db, payload) {
  const code = readSiteCode(payload);
  const site = code && (await findSite(db, code.siteId));
  const signed =
    site && timingSafeEqual(Buffer.from(code.signature), Buffer.from(signatureOf(site, code.qrVersion)));
  if (!signed) return { problem: 'qr_invalid' };

  const { qrVersion } = code;
  if (!site.active) return { problem: 'qr_invalid', site, qrVersion };
  // A newer code that we signed is from a rotation that a restore has lost, and is the one on the wall.
  if (qrVersion >= site.qrVersion) return { problem: null, site, qrVersion };

  const { retiredAt } = await db
    .selectFrom('retiredSiteCodes')
    .select('retiredAt')
    .where('siteId', '=', site.id)
    .where('qrVersion', '=', qrVersion)
    .executeTakeFirstOrThrow();
  return { problem: 'qr_outdated', site, qrVersion, retiredAt: Date.parse(retiredAt) };
}

export async function verifySiteCode({ db, clock }, payload) {
  const { problem, site, qrVersion } = await checkSiteCode(db, payload);
  if (problem) throw refused(problem, site?.active === false ? SITE_INACTIVE : REASON_MESSAGES[problem]);
  return { ...withOffset(site, clock.now()), siteId: site.id, qrVersion };
}

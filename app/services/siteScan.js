import { REASON_MESSAGES } from '../../rules/reasons.js';
import { readSiteCode } from '../../rules/siteCode.js';
import { verifySiteCode } from './api/sites';
import { findKnownSite } from './offline/knownSites';

/** The server judges the punch in any case, so a weak signal is not waited for. */
const VERIFY_PATIENCE_MS = 4_000;

/**
 * Versions only rise, so a print older than the phone's list is outdated for certain. In every other
 * disagreement it may be the list that is old, and the person goes on.
 */
async function checkOffline({ siteId, qrVersion }) {
  const known = await findKnownSite(siteId);
  if (known && qrVersion < known.qrVersion) return { refusal: REASON_MESSAGES.qr_outdated };
  const doubt = known?.active === false ? 'wasInactive' : 'unconfirmed';
  return { site: { ...known, siteId, qrVersion, doubt } };
}

/** `{site: {siteId, qrVersion, doubt?}}`, with what is known of the site, for a code to go on with; else `{refusal}`, a sentence. */
export async function checkScan(payload) {
  const code = readSiteCode(payload);
  if (!code) return { refusal: REASON_MESSAGES.qr_invalid };
  try {
    return { site: await verifySiteCode(payload, { timeout: VERIFY_PATIENCE_MS }) };
  } catch (error) {
    return error.isTemporary ? checkOffline(code) : { refusal: error.message };
  }
}

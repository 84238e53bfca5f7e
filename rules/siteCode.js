import { measureBetween } from './trustedTime.js';

export const SELFIE_WINDOW_MS = 120_000;

const SITE_CODE = /^HRIS1\.([0-9a-f-]{36})\.([1-9]\d{0,8})\.([\w-]{22})$/;

export const writeSiteCode = ({ siteId, qrVersion, signature }) =>
  `HRIS1.${siteId}.${qrVersion}.${signature}`;

/** The parts of a scanned payload, or null for any other QR code. Only the server can check the signature. */
export function readSiteCode(payload) {
  const [, siteId, qrVersion, signature] = SITE_CODE.exec(payload) ?? [];
  return siteId ? { siteId, qrVersion: Number(qrVersion), signature } : null;
}

/** Whether the selfie followed the scan in time, from two readings of the phone's elapsed clock. */
export function isSelfieInTime(scanned, captured) {
  const waited = measureBetween(scanned, captured);
  return waited != null && waited.ms >= 0 && waited.ms <= SELFIE_WINDOW_MS;
}

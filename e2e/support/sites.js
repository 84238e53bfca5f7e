import QRCode from 'qrcode';
import { DRAWN_SELFIE } from '../../server/testing/selfies.js';

/** A site code as the camera sees it on a wall. */
export const printOf = (payload) => QRCode.toBuffer(payload, { margin: 16, scale: 8 });

/** From the selfie step to the confirmation. */
export async function takeSiteSelfie(phone) {
  await phone.see(/^Code scanned/);
  await phone.camera.show(DRAWN_SELFIE);
  await phone.shot('site-selfie');
  await phone.press('Take selfie');
  await phone.see(/^Confirm clock-(in|out)$/);
}

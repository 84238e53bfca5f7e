import QRCode from 'qrcode';

/** Something for the selfie to show. No face is matched at a site. */
const SCENE = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640"><path d="M0 0h480v640H0z" fill="#9cc3e0"/>
  <path d="M0 420h480v220H0z" fill="#7a8a6a"/><path d="M260 220h220v220H260z" fill="#b9835a"/>
  <circle cx="190" cy="330" r="80" fill="#d9a87c"/><path d="M40 640a150 220 0 0 1 300 0z" fill="#e8772e"/></svg>`,
);

/** A site code as the camera sees it on a wall. */
export const printOf = (payload) => QRCode.toBuffer(payload, { margin: 16, scale: 8 });

/** From the selfie step to the confirmation. */
export async function takeSiteSelfie(phone) {
  await phone.see(/^Code scanned/);
  await phone.camera.show(SCENE);
  await phone.shot('site-selfie');
  await phone.press('Take selfie');
  await phone.see(/^Confirm clock-(in|out)$/);
}

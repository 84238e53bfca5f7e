/** Presses a button that downloads a file, and gives `{name, bytes}`. */
export async function downloadBy(phone, button) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press(button)]);
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), bytes: Buffer.concat(chunks) };
}

import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));

export const chromiumPath =
  process.env.HRIS_TEST_CHROMIUM || [...onPath, MAC_CHROME].find((file) => existsSync(file));

export const launchChromium = (flags = []) =>
  chromium.launch({ executablePath: chromiumPath, args: ['--disable-gpu', ...flags] });

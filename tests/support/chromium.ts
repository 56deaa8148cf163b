import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .map((folder) => join(folder, 'chromium'))
  .find(existsSync);

/** `CHROMIUM_PATH`, else the `chromium` on the PATH, else Playwright's own. */
export const browserOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--disable-gpu', '--disable-quic'],
};

export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  // Playwright cannot intercept requests that pass through a service worker.
  serviceWorkers: 'block' as const,
};

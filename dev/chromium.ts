import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium, type Browser} from 'playwright-core';
import {UsageError} from '../server/src/lib/runCommand';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync,
    );
  if (!executablePath) {
    throw new UsageError(
      'Chromium was not found: install it, or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({executablePath});
}

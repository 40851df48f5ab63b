import {rm} from 'node:fs/promises';
import type {Browser} from 'playwright-core';
import {runCommand, UsageError} from '../../server/src/lib/runCommand';
import {launchChromium} from '../chromium';
import {startPreviewProcess} from '../previewProcess';
import {PreviewUser} from '../previewUser';
import {tourApplying, tourRecords, tourWorking, type Snap} from './tour';

const FOLDER = 'build/screenshots';
const SETTLE_MS = 900;

const LOOKS = [
  {name: 'light', colorScheme: 'light', width: 390, height: 844},
  {name: 'dark', colorScheme: 'dark', width: 390, height: 844},
  {name: 'narrow', colorScheme: 'light', width: 320, height: 568},
] as const;

async function photograph(
  browser: Browser,
  {name, colorScheme, width, height}: (typeof LOOKS)[number],
): Promise<string[]> {
  const preview = await startPreviewProcess();
  try {
    const user = await PreviewUser.open(browser, preview.url, {
      colorScheme,
      deviceScaleFactor: 2,
    });
    await user.page.addStyleTag({
      content: `iframe {width: ${width}px; height: ${height}px; border: 0; border-radius: 0}`,
    });

    let count = 0;
    const snap: Snap = async (screen, page) => {
      const path = `${FOLDER}/${name}/${String(++count).padStart(2, '0')}-${screen}.png`;
      await page?.setViewportSize({width, height});
      // Sheets slide in, and nothing says when they have stopped.
      await user.page.waitForTimeout(SETTLE_MS);
      await (page ?? user.page.locator('iframe')).screenshot({path});
    };
    for (const tour of [tourApplying, tourWorking, tourRecords]) {
      await tour(user, snap);
    }
    await user.page.close();
    console.log(`${count} screenshots in ${FOLDER}/${name}`);
    return user.complaints;
  } finally {
    await preview.stop();
  }
}

runCommand(async () => {
  await rm(FOLDER, {recursive: true, force: true});
  const browser = await launchChromium();
  const runs = LOOKS.map(look => photograph(browser, look));
  await Promise.allSettled(runs);
  await browser.close();

  const complaints = new Set((await Promise.all(runs)).flat());
  if (complaints.size > 0) {
    throw new UsageError(
      `The browser's console complained:\n${[...complaints].join('\n')}`,
    );
  }
});

import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

export const BUILD_FOLDER = 'build/phone';
export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export async function run(program: string, args: string[]): Promise<string> {
  // These bundles are only checked, never shipped, so they point nowhere.
  const env = {...process.env, WAYBILL_API_URL: 'https://waybill.invalid'};
  const {stdout} = await promisify(execFile)(program, args, {
    env,
    maxBuffer: 2 ** 26,
  });
  return stdout;
}

export function reactNative(...args: string[]): Promise<string> {
  return run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

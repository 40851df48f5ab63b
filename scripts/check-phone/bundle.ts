import assert from 'node:assert/strict';
import {mkdir, readFile, stat} from 'node:fs/promises';
import {BUILD_FOLDER, reactNative, run, type Platform} from './run';

const MAX_BYTECODE_MB = 6.5;
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function mustNotShip(source: string): boolean {
  const path = source.replace(process.cwd(), '').replaceAll('\\', '/');
  return /^\/(dev|test|bench|server|node_modules\/(react-native-web|react-dom))\//.test(
    path,
  );
}

export async function checkBundle(platform: Platform): Promise<string> {
  const folder = `${BUILD_FOLDER}/${platform}`;
  const bundle = `${folder}/index.bundle`;
  await mkdir(folder, {recursive: true});
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave that to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  );

  const {sources}: {sources: string[]} = JSON.parse(
    await readFile(`${bundle}.map`, 'utf8'),
  );
  assert.deepEqual(
    sources.filter(mustNotShip),
    [],
    `The ${platform} bundle holds development code`,
  );

  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`;
  await run(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  const megabytes = (await stat(`${bundle}.hbc`)).size / 1e6;
  const summary = `${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB of Hermes bytecode`;
  assert(
    megabytes <= MAX_BYTECODE_MB,
    `${summary}, which is over ${MAX_BYTECODE_MB} MB`,
  );
  return summary;
}

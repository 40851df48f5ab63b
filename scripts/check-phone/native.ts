import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {dependencies} from '../../package.json';
import {BUILD_FOLDER, PLATFORMS, reactNative, type Platform} from './run';

const OUR_GENERATED_INTERFACE = {
  android: 'NativeBackgroundLocationSpec.java',
  ios: 'WaybillSpecs.h',
};

function filesUnder(folder: string, ending: string): string[] {
  return readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(path => path.endsWith(ending))
    .map(path => join(folder, path));
}

export async function checkCodegen(platform: Platform): Promise<string> {
  const folder = `${BUILD_FOLDER}/${platform}/codegen`;
  await reactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${folder}`,
  );
  const wanted = OUR_GENERATED_INTERFACE[platform];
  assert(
    filesUnder(folder, wanted).length > 0,
    `Codegen did not write ${wanted}`,
  );
  return `${platform}: codegen wrote ${wanted}`;
}

export async function checkAutolinking(): Promise<string> {
  const config = JSON.parse(await reactNative('config'));
  const libraries = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' && existsSync(`node_modules/${name}/android`),
  );
  for (const platform of PLATFORMS) {
    const unlinked = libraries.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(
      unlinked,
      [],
      `Not autolinked on ${platform}: ${unlinked.join(', ')}`,
    );
  }
  return `${libraries.length} native libraries are autolinked on both platforms`;
}

/** Syntax only: types need the platforms' own compilers. */
export function checkNativeSyntax(): string {
  registerDynamicLanguage({kotlin, swift});
  const sources = [
    ...filesUnder('android/app/src', '.kt').map(path => ({
      path,
      language: 'kotlin',
    })),
    ...filesUnder('ios/Waybill', '.swift').map(path => ({
      path,
      language: 'swift',
    })),
  ];
  for (const {path, language} of sources) {
    const error = parse(language, readFileSync(path, 'utf8'))
      .root()
      .find({rule: {kind: 'ERROR'}});
    assert(!error, `${path}: syntax error at "${error?.text()}"`);
  }
  return `${sources.length} Kotlin and Swift files parse`;
}

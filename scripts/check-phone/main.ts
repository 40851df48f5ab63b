import {rm} from 'node:fs/promises';
import {runCommand} from '../../server/src/lib/runCommand';
import {checkBundle} from './bundle';
import {checkAutolinking, checkCodegen, checkNativeSyntax} from './native';
import {BUILD_FOLDER, PLATFORMS} from './run';

// All that can be checked of the phone builds without Xcode or the Android SDK.
runCommand(async () => {
  await rm(BUILD_FOLDER, {recursive: true, force: true});
  console.log(checkNativeSyntax());
  console.log(await checkAutolinking());
  for (const platform of PLATFORMS) {
    console.log(await checkCodegen(platform));
    console.log(await checkBundle(platform));
  }
});

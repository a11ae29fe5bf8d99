// Checks the phone builds as far as that is possible without Xcode and the Android SDK.
import {mkdirSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {parseServiceAddresses} from '../app/native/serviceAddresses';
import serviceAddresses from '../serviceAddresses.json';
import {checkAndroidProject} from './native/androidProject';
import {checkAutolinking} from './native/autolinking';
import {checkCodegen} from './native/codegen';
import {checkIosProject} from './native/iosProject';
import {checkLlamaPatch} from './native/llamaPatch';
import {checkReleaseBundle, compileBytecode, findHermesCompiler} from './native/releaseBundle';

const ROOT_DIRECTORY = join(__dirname, '..');
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'build/native');

function runCheck(name: string, check: () => void): void {
  try {
    check();
    console.log(`passed   ${name}`);
  } catch (error) {
    console.error(`FAILED   ${name}\n${String(error)}`);
    process.exitCode = 1;
  }
}

const addresses = parseServiceAddresses(serviceAddresses);
const compilerPath = findHermesCompiler(ROOT_DIRECTORY);
rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

runCheck('Android project', () => checkAndroidProject(ROOT_DIRECTORY));
runCheck('iOS project', () => checkIosProject(ROOT_DIRECTORY, addresses));
runCheck('llama.rn patch', () => checkLlamaPatch(ROOT_DIRECTORY));
runCheck('Autolinking and permissions', () => checkAutolinking(ROOT_DIRECTORY));
runCheck('Codegen', () => checkCodegen(ROOT_DIRECTORY, join(OUTPUT_DIRECTORY, 'codegen')));

for (const platform of ['android', 'ios']) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runCheck(`Release bundle (${platform})`, () =>
    checkReleaseBundle(ROOT_DIRECTORY, platform, bundlePath),
  );
  if (compilerPath === null) {
    console.log(`skipped  Hermes bytecode (${platform}): no hermesc for ${process.arch}`);
  } else {
    runCheck(`Hermes bytecode (${platform})`, () => compileBytecode(compilerPath, bundlePath));
  }
}

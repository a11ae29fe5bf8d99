import {execFileSync} from 'node:child_process';
import {join} from 'node:path';

/** Returns the command's standard output. Throws when its exit status is not 0. */
export function runReactNativeCli(rootDirectory: string, args: string[]): string {
  const cliPath = join(rootDirectory, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: rootDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

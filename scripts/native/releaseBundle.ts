import assert from 'node:assert';
import {execFileSync} from 'node:child_process';
import {join, relative, resolve} from 'node:path';
import {z} from 'zod';
import {readJson} from './projectFiles';
import {runReactNativeCli} from './reactNativeCli';

const TOOLING_PATH_PATTERNS = [
  /^(benchmarks|dev|e2e|scripts|test)\//,
  /^app\/.*\.test\.tsx?$/,
  /^node_modules\/(@sqlite\.org|node-llama-cpp|react-dom|react-native-web)\//,
];

const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

export function assertNoTooling(rootDirectory: string, sourcePaths: string[]): void {
  const toolingPaths = sourcePaths
    .map(path => relative(rootDirectory, resolve(rootDirectory, path)).replaceAll('\\', '/'))
    .filter(path => TOOLING_PATH_PATTERNS.some(pattern => pattern.test(path)));
  assert(toolingPaths.length === 0, `The release bundle contains ${toolingPaths.join(', ')}`);
}

/** Writes the release bundle to bundlePath, and checks the modules that it contains. */
export function checkReleaseBundle(
  rootDirectory: string,
  platform: string,
  bundlePath: string,
): void {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli(rootDirectory, [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // The native builds also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const {sources} = readJson(sourceMapPath, z.object({sources: z.array(z.string()).min(1)}));
  assertNoTooling(rootDirectory, sources);
}

/** Returns null on a host for which React Native ships no compiler, such as Linux on Arm. */
export function findHermesCompiler(rootDirectory: string): string | null {
  const path = HERMESC_PATHS[`${process.platform}-${process.arch}`];
  return path ? join(rootDirectory, 'node_modules/hermes-compiler/hermesc', path) : null;
}

export function compileBytecode(compilerPath: string, bundlePath: string): void {
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
}

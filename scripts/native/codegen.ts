import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {assertIncludes} from './projectFiles';
import {runReactNativeCli} from './reactNativeCli';

/** Runs Codegen for the app and its libraries, and checks that each app spec yields its class. */
export function checkCodegen(rootDirectory: string, outputDirectory: string): void {
  runReactNativeCli(rootDirectory, ['codegen', `--outputPath=${outputDirectory}`]);
  const generatedNames = readdirSync(outputDirectory, {recursive: true, encoding: 'utf8'}).map(
    path => basename(path),
  );
  const expectedNames = readdirSync(join(rootDirectory, 'app/native/specs')).map(name =>
    name.replace(/\.ts$/, 'Spec.java'),
  );
  assertIncludes('The Codegen output', generatedNames, expectedNames);
}

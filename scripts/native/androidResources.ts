import {readdirSync, readFileSync} from 'node:fs';
import {join, parse} from 'node:path';
import {z} from 'zod';
import {assertIncludes, readXml} from './projectFiles';

/** Excludes AppCompat's resources, whose names start with abc_. */
const REFERENCE_PATTERN = /@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g;
const VALUE_PATTERN = /<(color|string|style) name="(\w+)"/g;

/** Returns the references, such as @color/background, that a file under res/ defines. */
function listDefinitions(path: string): string[] {
  const {dir, name} = parse(path);
  const [resourceType] = parse(dir).name.split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${name}`];
  }
  const matches = [...readFileSync(path, 'utf8').matchAll(VALUE_PATTERN)];
  return matches.map(([, valueType, valueName]) => `@${valueType}/${valueName}`);
}

function listReferences(path: string): string[] {
  return JSON.stringify(readXml(path, z.unknown())).match(REFERENCE_PATTERN) ?? [];
}

/** Checks that each XML file is well-formed and references only resources that exist. */
export function checkAndroidResources(mainDirectory: string): void {
  const resourceDirectory = join(mainDirectory, 'res');
  const resourcePaths = readdirSync(resourceDirectory, {recursive: true, encoding: 'utf8'})
    .filter(path => /\.(xml|png|webp)$/.test(path))
    .map(path => join(resourceDirectory, path));
  const references = [join(mainDirectory, 'AndroidManifest.xml'), ...resourcePaths]
    .filter(path => path.endsWith('.xml'))
    .flatMap(listReferences);
  assertIncludes(resourceDirectory, resourcePaths.flatMap(listDefinitions), references);
}

import {XMLParser, XMLValidator} from 'fast-xml-parser';
import assert from 'node:assert';
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parse as parsePlist} from 'plist';
import {z} from 'zod';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['uses-permission', 'uses-native-library', 'exclude', 'locale'].includes(name),
});

/** Throws an error that names the file and each value that does not match. */
export function validateContent<Value>(
  path: string,
  content: unknown,
  schema: z.ZodType<Value>,
): Value {
  const result = schema.safeParse(content);
  if (!result.success) {
    throw new Error(`${path} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function readJson<Value>(path: string, schema: z.ZodType<Value>): Value {
  return validateContent(path, JSON.parse(readFileSync(path, 'utf8')), schema);
}

export function readPlist<Value>(path: string, schema: z.ZodType<Value>): Value {
  return validateContent(path, parsePlist(readFileSync(path, 'utf8')), schema);
}

/** Attributes become properties without their namespace prefix. Comments are dropped. */
export function readXml<Value>(path: string, schema: z.ZodType<Value>): Value {
  const xml = readFileSync(path, 'utf8');
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    throw new Error(`${path} is not well-formed: ${validation.err.msg}`);
  }
  return validateContent(path, xmlParser.parse(xml), schema);
}

export function readAppVersion(rootDirectory: string): string {
  return readJson(join(rootDirectory, 'package.json'), z.object({version: z.string()})).version;
}

export function assertFileExists(path: string): void {
  assert(existsSync(path), `${path} is referenced but does not exist`);
}

export function assertIncludes(
  subject: string,
  actualValues: readonly string[],
  expectedValues: readonly string[],
): void {
  const missingValues = expectedValues.filter(value => !actualValues.includes(value));
  assert(missingValues.length === 0, `${subject} lacks ${missingValues.join(', ')}`);
}

/** Compares whole lines without their indentation, so a line in a comment does not count. */
export function assertHasLines(path: string, expectedLines: string[]): void {
  const lines = readFileSync(path, 'utf8')
    .split('\n')
    .map(line => line.trim());
  assertIncludes(path, lines, expectedLines);
}

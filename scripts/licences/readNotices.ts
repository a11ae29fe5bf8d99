import assert from 'node:assert';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import type {LicenceNotice} from '../../app/domain/licences';
import {collapseWhitespace} from '../../app/domain/text';

const NOTICE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;
const LLAMA_VENDOR_DIRECTORY = 'node_modules/llama.rn/vendor';
const SQLITE_HEADER_PATH = 'node_modules/@op-engineering/op-sqlite/cpp/sqlite3.h';
const APACHE_LICENCE_PATH = 'node_modules/typescript/LICENSE.txt';

/** Copies of the standard terms, for packages that name a licence but include no text. */
const STANDARD_TERMS_PATHS: Record<string, string> = {
  MIT: 'node_modules/react-native/LICENSE',
  'Apache-2.0': APACHE_LICENCE_PATH,
};

const EMBEDDED_COMPONENTS = [
  {name: 'llama.cpp', licence: 'MIT', path: `${LLAMA_VENDOR_DIRECTORY}/llama.cpp/LICENSE`},
  {name: 'codec.cpp', licence: 'MIT', path: `${LLAMA_VENDOR_DIRECTORY}/codec.cpp/LICENSE`},
  {name: 'Inter', licence: 'OFL-1.1', path: 'app/assets/fonts/Inter-LICENSE.txt'},
  {name: 'JetBrains Mono', licence: 'OFL-1.1', path: 'app/assets/fonts/JetBrainsMono-LICENSE.txt'},
  {name: 'Material Design Icons', licence: 'Apache-2.0', path: APACHE_LICENCE_PATH},
];

const lockfileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({dev: z.boolean(), devOptional: z.boolean(), optional: z.boolean()}).partial(),
  ),
});
const manifestSchema = z.object({name: z.string(), license: z.string().optional()});

/** Removes hard line wraps, so that a paragraph fits any screen width. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=*]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(collapseWhitespace)
    .filter(paragraph => paragraph !== '');
}

function readParagraphs(path: string): string[] {
  return splitParagraphs(readFileSync(path, 'utf8'));
}

function readStandardTerms(licence: string): string[] {
  const path = STANDARD_TERMS_PATHS[licence];
  return path ? readParagraphs(path).filter(paragraph => !paragraph.startsWith('Copyright')) : [];
}

function readPackageNotice(directory: string): LicenceNotice {
  const manifestPath = join(directory, 'package.json');
  const {name, license} = manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')));
  assert(license, `${manifestPath} has no "license" field`);
  const paragraphs = readdirSync(directory)
    .filter(fileName => NOTICE_FILE_NAME.test(fileName))
    .sort()
    .flatMap(fileName => readParagraphs(join(directory, fileName)));
  return {
    name,
    licence: license,
    paragraphs: paragraphs.length > 0 ? paragraphs : readStandardTerms(license),
  };
}

/** SQLite has no licence file. The first comment of its header disclaims copyright. */
function readSqliteNotice(): LicenceNotice {
  const header = readFileSync(SQLITE_HEADER_PATH, 'utf8');
  const disclaimer = /The author disclaims[^]*?(?=\*{3})/.exec(header)?.[0];
  assert(disclaimer, `${SQLITE_HEADER_PATH} has no copyright disclaimer`);
  const paragraphs = splitParagraphs(disclaimer.replaceAll('**', ''));
  return {name: 'SQLite', licence: 'Public domain', paragraphs};
}

/** The native libraries and fonts that ship in the app without being npm packages. */
export function readEmbeddedNotices(): LicenceNotice[] {
  const notices = EMBEDDED_COMPONENTS.map(({name, licence, path}) => ({
    name,
    licence,
    paragraphs: readParagraphs(path),
  }));
  return [...notices, readSqliteNotice()];
}

/** Covers direct and transitive production dependencies. Optional ones depend on the build host. */
export function readPackageNotices(): LicenceNotice[] {
  const {packages} = lockfileSchema.parse(JSON.parse(readFileSync('package-lock.json', 'utf8')));
  return Object.entries(packages)
    .filter(
      ([directory, {dev, devOptional, optional}]) =>
        directory !== '' && !dev && !devOptional && !optional,
    )
    .map(([directory]) => readPackageNotice(directory));
}

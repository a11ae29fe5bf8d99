import assert from 'node:assert';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import type {LicenceNotice} from '../../app/domain/licences';
import {readParagraphs, readStandardTerms} from './licenceText';

const NOTICE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

const lockfileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({dev: z.boolean(), devOptional: z.boolean(), optional: z.boolean()}).partial(),
  ),
});
const manifestSchema = z.object({name: z.string(), license: z.string().optional()});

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

// Metro inlines the require of a named import, so the file is loaded on first use, not at startup.
import {packages, paragraphs} from '../assets/licences.json';

interface LicensedPackage {
  name: string;
  licence: string;
}

export interface LicenceNotice extends LicensedPackage {
  /** Empty for a package that names its licence but includes no text. */
  paragraphs: string[];
}

export function listLicensedPackages(): LicensedPackage[] {
  return packages;
}

export function getLicenceNotice(packageName: string): LicenceNotice {
  const entry = packages.find(({name}) => name === packageName);
  if (!entry) {
    throw new Error(`licences.json has no package named "${packageName}"`);
  }
  const {name, licence, paragraphIndices} = entry;
  return {name, licence, paragraphs: paragraphIndices.flatMap(index => paragraphs[index] ?? [])};
}

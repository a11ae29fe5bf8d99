import {writeFileSync} from 'node:fs';
import {format, resolveConfig} from 'prettier';
import {buildLicenceCatalog} from './licences/licenceCatalog';

const OUTPUT_PATH = 'app/assets/licences.json';

async function main(): Promise<void> {
  const catalog = buildLicenceCatalog();
  const options = {...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH};
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(catalog), options));
  console.log(`Wrote the licences of ${catalog.packages.length} packages to ${OUTPUT_PATH}`);
}

void main();

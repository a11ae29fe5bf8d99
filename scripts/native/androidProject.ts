import assert from 'node:assert';
import {join} from 'node:path';
import {z} from 'zod';
import {LANGUAGES} from '../../app/domain/language';
import {checkAndroidResources} from './androidResources';
import {
  assertFileExists,
  assertHasLines,
  assertIncludes,
  readAppVersion,
  readXml,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = 'java/dk/passiar/app';
const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];
const DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const permissionSchema = z.object({name: z.string(), node: z.string().optional()});
const permissionsSchema = z.object({
  // An element without attributes or children parses as an empty string.
  manifest: z.object({'uses-permission': z.array(permissionSchema).default([])}).or(z.literal('')),
});

const applicationSchema = z.object({
  name: z.string(),
  allowBackup: z.literal('false'),
  dataExtractionRules: z.literal('@xml/data_extraction_rules'),
  localeConfig: z.literal('@xml/locale_config'),
  // The React Native Gradle plugin sets this placeholder to false in a release build.
  usesCleartextTraffic: z.literal('${usesCleartextTraffic}'),
  activity: z.object({name: z.string()}),
  'uses-native-library': z.tuple([
    z.object({name: z.literal('libOpenCL.so'), required: z.literal('false')}),
  ]),
});

const exclusionsSchema = z.object({
  exclude: z.array(z.object({domain: z.string(), path: z.literal('.')})),
});
const extractionRulesSchema = z.object({
  'data-extraction-rules': z.object({
    'cloud-backup': exclusionsSchema,
    'device-transfer': exclusionsSchema,
  }),
});

const localeConfigSchema = z.object({
  'locale-config': z.object({locale: z.array(z.object({name: z.string()}))}),
});

function readPermissions(manifestPath: string): z.infer<typeof permissionSchema>[] {
  const {manifest} = readXml(manifestPath, permissionsSchema);
  return manifest === '' ? [] : manifest['uses-permission'];
}

/** Checks the permissions that remain after the libraries' manifests are merged into the app's. */
export function checkAndroidPermissions(
  rootDirectory: string,
  libraryManifestPaths: string[],
): void {
  const manifestPath = join(rootDirectory, MAIN_DIRECTORY, 'AndroidManifest.xml');
  const removedNames = readPermissions(manifestPath)
    .filter(({node}) => node === 'remove')
    .map(({name}) => name);
  for (const path of [manifestPath, ...libraryManifestPaths]) {
    for (const {name} of readPermissions(path)) {
      assert(
        ALLOWED_PERMISSIONS.includes(name) || removedNames.includes(name),
        `${path} requests ${name}, which is neither allowed nor removed`,
      );
    }
  }
}

function checkManifest(mainDirectory: string): void {
  const schema = z.object({manifest: z.object({application: applicationSchema})});
  const {application} = readXml(join(mainDirectory, 'AndroidManifest.xml'), schema).manifest;
  for (const relativeName of [application.name, application.activity.name]) {
    assertFileExists(join(mainDirectory, PACKAGE_DIRECTORY, `${relativeName.slice(1)}.kt`));
  }
}

function checkExtractionRules(mainDirectory: string): void {
  const path = join(mainDirectory, 'res/xml/data_extraction_rules.xml');
  const sections = readXml(path, extractionRulesSchema)['data-extraction-rules'];
  for (const [sectionName, {exclude}] of Object.entries(sections)) {
    const excludedDomains = exclude.map(({domain}) => domain);
    assertIncludes(`${sectionName} in ${path}`, excludedDomains, DATA_DOMAINS);
  }
}

function checkLanguages(mainDirectory: string): void {
  const path = join(mainDirectory, 'res/xml/locale_config.xml');
  const languages = readXml(path, localeConfigSchema)['locale-config'].locale.map(({name}) => name);
  assertIncludes(path, languages, LANGUAGES);
}

function checkGradleFiles(rootDirectory: string): void {
  const directory = join(rootDirectory, 'android');
  assertHasLines(join(directory, 'gradle.properties'), [
    'reactNativeArchitectures=arm64-v8a,x86_64',
    'rnllamaBuildFromSource=true',
  ]);
  assertHasLines(join(directory, 'settings.gradle'), ["include ':model_pack'"]);
  assertHasLines(join(directory, 'model_pack/build.gradle'), ['deliveryType = "install-time"']);
  assertHasLines(join(directory, 'app/build.gradle'), [
    `versionName "${readAppVersion(rootDirectory)}"`,
    'signingConfig signingConfigs.release',
    'exclude group: "com.android.installreferrer"',
    'apply from: "model.gradle"',
  ]);
  assertFileExists(join(directory, 'app/model.gradle'));
  assertHasLines(join(directory, 'app/proguard-rules.pro'), ['-keep class com.rnllama.** { *; }']);
}

export function checkAndroidProject(rootDirectory: string): void {
  const mainDirectory = join(rootDirectory, MAIN_DIRECTORY);
  checkAndroidResources(mainDirectory);
  checkManifest(mainDirectory);
  checkExtractionRules(mainDirectory);
  checkLanguages(mainDirectory);
  assertHasLines(join(mainDirectory, PACKAGE_DIRECTORY, 'MainApplication.kt'), [
    'disableHttpCache()',
  ]);
  checkGradleFiles(rootDirectory);
}

import {join} from 'node:path';
import {ProjectCopy} from '../../test/native/projectCopy';
import {checkAndroidPermissions, checkAndroidProject} from './androidProject';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RULES_PATH = 'android/app/src/main/res/xml/data_extraction_rules.xml';

let project;

beforeEach(() => {
  project = new ProjectCopy();
});

afterEach(() => project.deletePath('.'));

function checkProject() {
  checkAndroidProject(project.rootDirectory);
}

test('accepts the unmodified project', () => {
  expect(checkProject).not.toThrow();
});

test.each([
  ['res/drawable/ic_launcher_monochrome.xml', '@drawable/ic_launcher_monochrome'],
  ['res/values/strings.xml', '@string/app_name'],
  ['java/dk/passiar/app/MainActivity.kt', 'MainActivity.kt'],
])('fails when %s is missing', (path, expectedMessage) => {
  project.deletePath(join('android/app/src/main', path));

  expect(checkProject).toThrow(expectedMessage);
});

test.each(['allowBackup', 'dataExtractionRules', 'usesCleartextTraffic'])(
  'fails when the manifest loses %s',
  attributeName => {
    project.replaceText(MANIFEST_PATH, new RegExp(`android:${attributeName}=.*`), '');

    expect(checkProject).toThrow(attributeName);
  },
);

test('fails when the manifest is not well-formed', () => {
  project.replaceText(MANIFEST_PATH, '</activity>', '');

  expect(checkProject).toThrow('not well-formed');
});

test('fails when device transfer includes the files directory', () => {
  project.replaceText(RULES_PATH, /(<device-transfer>.*)<exclude domain="file".*?>/s, '$1');

  expect(checkProject).toThrow(/device-transfer .* lacks file/);
});

test('fails when the install referrer exclusion is commented out', () => {
  project.replaceText('android/app/build.gradle', 'exclude group', '// exclude group');

  expect(checkProject).toThrow('com.android.installreferrer');
});

test('fails when the HTTP cache is enabled', () => {
  project.replaceText(
    'android/app/src/main/java/dk/passiar/app/MainApplication.kt',
    'disableHttpCache()',
    '',
  );

  expect(checkProject).toThrow('disableHttpCache');
});

test('fails when llama.rn is not built from source', () => {
  project.replaceText('android/gradle.properties', 'FromSource=true', 'FromSource=false');

  expect(checkProject).toThrow('rnllamaBuildFromSource=true');
});

test('fails when versionName differs from the package version', () => {
  project.writeFile('package.json', '{"version": "9.0.0"}');

  expect(checkProject).toThrow('versionName "9.0.0"');
});

describe("a library's permission", () => {
  function checkLibraryPermission(name) {
    project.writeFile(
      'library.xml',
      `<manifest><uses-permission android:name="android.permission.${name}" /></manifest>`,
    );
    checkAndroidPermissions(project.rootDirectory, [join(project.rootDirectory, 'library.xml')]);
  }

  test('is accepted when the app removes it', () => {
    expect(() => checkLibraryPermission('USE_BIOMETRIC')).not.toThrow();
  });

  test('fails when it would reach the merged manifest', () => {
    expect(() => checkLibraryPermission('CAMERA')).toThrow('android.permission.CAMERA');
  });
});

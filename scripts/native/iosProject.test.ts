import {copyFileSync} from 'node:fs';
import {join} from 'node:path';
import {ProjectCopy} from '../../test/native/projectCopy';
import {checkIosProject} from './iosProject';

const PBXPROJ_PATH = 'ios/Passiar.xcodeproj/project.pbxproj';
const PRIVACY_MANIFEST_PATH = 'ios/Passiar/PrivacyInfo.xcprivacy';

let project;

beforeEach(() => {
  project = new ProjectCopy();
});

afterEach(() => project.deletePath('.'));

function checkProject(addresses = {feedbackUrl: null}) {
  checkIosProject(project.rootDirectory, addresses);
}

test('accepts the unmodified project', () => {
  expect(checkProject).not.toThrow();
});

test.each([
  'app/assets/fonts/Inter-Italic.ttf',
  'ios/copy-model.sh',
  'ios/Passiar/SceneDelegate.swift',
  'ios/Passiar/da.lproj/InfoPlist.strings',
  'ios/Passiar/Images.xcassets/Background.colorset',
  'ios/Passiar/Images.xcassets/Logo.imageset/Logo@3x.png',
])('fails when %s is missing', path => {
  project.deletePath(path);

  expect(checkProject).toThrow(path);
});

test('fails when a new font is not declared', () => {
  project.writeFile('app/assets/fonts/Inter-Black.ttf', '');

  expect(checkProject).toThrow('UIAppFonts lacks Inter-Black.ttf');
});

test('fails when the privacy manifest is not a resource of the target', () => {
  project.replaceText(PBXPROJ_PATH, /^.*PrivacyInfo.xcprivacy in Resources.*\n/gm, '');

  expect(checkProject).toThrow('lacks PrivacyInfo.xcprivacy');
});

test('fails when the privacy manifest loses a reason', () => {
  project.replaceText(PRIVACY_MANIFEST_PATH, '<string>E174.1</string>', '');

  expect(checkProject).toThrow('E174.1');
});

test('fails when feedback is configured but not declared as collected data', () => {
  project.replaceText(
    PRIVACY_MANIFEST_PATH,
    /(<key>NSPrivacyCollectedDataTypes<\/key>).*(<key>NSPrivacyTracking<\/key>)/s,
    '$1<array/>$2',
  );

  expect(() => checkProject({feedbackUrl: 'https://feedback.test'})).toThrow('OtherUserContent');
});

test('fails when cleartext traffic is allowed', () => {
  project.replaceText('ios/Passiar/Info.plist', /(ArbitraryLoads<\/key>\s*)<false/, '$1<true');

  expect(checkProject).toThrow('NSAllowsArbitraryLoads');
});

test('fails when a configuration loses its entitlements', () => {
  project.replaceText(PBXPROJ_PATH, /CODE_SIGN_ENTITLEMENTS.*/, '');

  expect(checkProject).toThrow('CODE_SIGN_ENTITLEMENTS');
});

test('fails when the HTTP cache is enabled', () => {
  project.replaceText('ios/Passiar/AppDelegate.swift', /URLCache.shared.*/, '');

  expect(checkProject).toThrow('URLCache');
});

test('fails when llama.rn is not built from source', () => {
  project.replaceText('ios/Podfile', "ENV['RNLLAMA", "# ENV['RNLLAMA");

  expect(checkProject).toThrow('RNLLAMA_BUILD_FROM_SOURCE');
});

test('fails when the app icon has an alpha channel', () => {
  const catalogDirectory = join(project.rootDirectory, 'ios/Passiar/Images.xcassets');
  copyFileSync(
    join(catalogDirectory, 'Logo.imageset/Logo@3x.png'),
    join(catalogDirectory, 'AppIcon.appiconset/AppIcon.png'),
  );

  expect(checkProject).toThrow('alpha channel');
});

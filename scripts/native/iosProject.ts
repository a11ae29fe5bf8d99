import assert from 'node:assert';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import {LANGUAGES} from '../../app/domain/language';
import type {ServiceAddresses} from '../../app/services/network/serviceAddresses';
import {
  assertFileExists,
  assertHasLines,
  assertIncludes,
  readJson,
  readPlist,
  readXml,
} from './projectFiles';
import {checkXcodeProject} from './xcodeProject';

/** Its pod copies this file into the app bundle. */
const ICON_FONT_FILE_NAME = 'MaterialDesignIcons.ttf';
const REQUIRED_API_REASONS = [
  'NSPrivacyAccessedAPICategoryDiskSpace 85F4.1',
  'NSPrivacyAccessedAPICategoryDiskSpace E174.1',
  'NSPrivacyAccessedAPICategoryFileTimestamp C617.1',
  'NSPrivacyAccessedAPICategorySystemBootTime 35F9.1',
  'NSPrivacyAccessedAPICategoryUserDefaults CA92.1',
];
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoSchema = z.object({
  CFBundleLocalizations: z.array(z.string()),
  NSAppTransportSecurity: z.object({NSAllowsArbitraryLoads: z.literal(false)}),
  UIAppFonts: z.array(z.string()),
  UIApplicationSceneManifest: z.object({UIApplicationSupportsMultipleScenes: z.literal(false)}),
  // File sharing would expose the data directory to a connected computer.
  UIFileSharingEnabled: z.literal(false).optional(),
  UILaunchStoryboardName: z.literal('LaunchScreen'),
});

const entitlementsSchema = z.object({
  'com.apple.developer.kernel.extended-virtual-addressing': z.literal(true),
  'com.apple.developer.kernel.increased-memory-limit': z.literal(true),
});

const privacyManifestSchema = z.object({
  NSPrivacyAccessedAPITypes: z.array(
    z.object({
      NSPrivacyAccessedAPIType: z.string(),
      NSPrivacyAccessedAPITypeReasons: z.array(z.string()),
    }),
  ),
  NSPrivacyCollectedDataTypes: z.array(z.object({NSPrivacyCollectedDataType: z.string()})),
  NSPrivacyTracking: z.literal(false),
});

const imageSetSchema = z.object({images: z.array(z.object({filename: z.string().optional()}))});

const namedAssetSchema = z.object({name: z.string()});
const storyboardSchema = z.object({
  document: z.object({
    resources: z.object({image: namedAssetSchema, namedColor: namedAssetSchema}),
  }),
});

function checkPrivacyManifest(appDirectory: string, {feedbackUrl}: ServiceAddresses): void {
  const path = join(appDirectory, 'PrivacyInfo.xcprivacy');
  const manifest = readPlist(path, privacyManifestSchema);
  const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap(entry =>
    entry.NSPrivacyAccessedAPITypeReasons.map(code => `${entry.NSPrivacyAccessedAPIType} ${code}`),
  );
  assertIncludes(path, reasons, REQUIRED_API_REASONS);

  if (feedbackUrl !== null) {
    const dataTypes = manifest.NSPrivacyCollectedDataTypes.map(
      entry => entry.NSPrivacyCollectedDataType,
    );
    assertIncludes(`feedbackUrl is set, but ${path}`, dataTypes, [
      'NSPrivacyCollectedDataTypeOtherUserContent',
    ]);
  }
}

function checkAssetCatalog(appDirectory: string): void {
  const catalogDirectory = join(appDirectory, 'Images.xcassets');
  const storyboard = readXml(join(appDirectory, 'LaunchScreen.storyboard'), storyboardSchema);
  const {image, namedColor} = storyboard.document.resources;
  assertFileExists(join(catalogDirectory, `${namedColor.name}.colorset/Contents.json`));

  for (const setName of ['AppIcon.appiconset', `${image.name}.imageset`]) {
    const {images} = readJson(join(catalogDirectory, setName, 'Contents.json'), imageSetSchema);
    for (const fileName of images.flatMap(({filename}) => filename ?? [])) {
      assertFileExists(join(catalogDirectory, setName, fileName));
    }
  }

  const iconPath = join(catalogDirectory, 'AppIcon.appiconset/AppIcon.png');
  assert(
    readFileSync(iconPath)[PNG_COLOR_TYPE_OFFSET] === PNG_COLOR_TYPE_RGB,
    `${iconPath} must be RGB without an alpha channel`,
  );
}

export function checkIosProject(rootDirectory: string, addresses: ServiceAddresses): void {
  const appDirectory = join(rootDirectory, 'ios/Passiar');
  const fontFileNames = readdirSync(join(rootDirectory, 'app/assets/fonts')).filter(name =>
    name.endsWith('.ttf'),
  );

  const info = readPlist(join(appDirectory, 'Info.plist'), infoSchema);
  assertIncludes('CFBundleLocalizations', info.CFBundleLocalizations, LANGUAGES);
  assertIncludes('UIAppFonts', info.UIAppFonts, [...fontFileNames, ICON_FONT_FILE_NAME]);
  readPlist(join(appDirectory, 'Passiar.entitlements'), entitlementsSchema);
  assertHasLines(join(rootDirectory, 'ios/Podfile'), ["ENV['RNLLAMA_BUILD_FROM_SOURCE'] = '1'"]);
  assertHasLines(join(appDirectory, 'AppDelegate.swift'), [
    'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
    'HTTPCookieStorage.shared.cookieAcceptPolicy = .never',
  ]);
  checkPrivacyManifest(appDirectory, addresses);
  checkAssetCatalog(appDirectory);
  checkXcodeProject(rootDirectory, fontFileNames);
}

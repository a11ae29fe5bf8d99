import {
  PBXShellScriptBuildPhase,
  XcodeProject,
  type PBXGroup,
  type PBXNativeTarget,
} from '@bacons/xcode';
import assert from 'node:assert';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import {assertFileExists, assertIncludes, readAppVersion, validateContent} from './projectFiles';

const REQUIRED_RESOURCES = [
  'Images.xcassets',
  'InfoPlist.strings',
  'LaunchScreen.storyboard',
  'PrivacyInfo.xcprivacy',
];

type GroupChild = PBXGroup['props']['children'][number];

function checkFileReferences({props}: GroupChild, parentDirectory: string): void {
  const isGenerated = props.sourceTree !== '<group>' || props.path === 'Pods';
  if (isGenerated) {
    return;
  }
  const path = join(parentDirectory, props.path ?? '');
  assertFileExists(path);
  if ('children' in props) {
    props.children.forEach(child => checkFileReferences(child, path));
  }
}

function checkBuildPhases(target: PBXNativeTarget, expectedFileNames: string[]): void {
  const {buildPhases} = target.props;
  const fileNames = buildPhases
    .flatMap(phase => phase.props.files)
    .map(file => file.props.fileRef?.getDisplayName() ?? '');
  assertIncludes('The Xcode target', fileNames, expectedFileNames);
  assert(
    buildPhases.some(
      phase =>
        PBXShellScriptBuildPhase.is(phase) && phase.props.shellScript?.includes('copy-model.sh'),
    ),
    'No build phase of the Xcode target runs copy-model.sh',
  );
}

function checkBuildSettings(target: PBXNativeTarget, version: string): void {
  const schema = z.object({
    CODE_SIGN_ENTITLEMENTS: z.literal('Passiar/Passiar.entitlements'),
    INFOPLIST_FILE: z.literal('Passiar/Info.plist'),
    MARKETING_VERSION: z.literal(version),
    PRODUCT_BUNDLE_IDENTIFIER: z.literal('dk.passiar.app'),
  });
  for (const {props} of target.props.buildConfigurationList.props.buildConfigurations) {
    validateContent(`The Xcode configuration ${props.name}`, props.buildSettings, schema);
  }
}

export function checkXcodeProject(rootDirectory: string, fontFileNames: string[]): void {
  const project = XcodeProject.open(join(rootDirectory, 'ios/Passiar.xcodeproj/project.pbxproj'));
  const target = project.rootObject.getMainAppTarget();
  assert(target, 'The Xcode project has no application target');
  const sourceFileNames = readdirSync(join(rootDirectory, 'ios/Passiar')).filter(name =>
    name.endsWith('.swift'),
  );

  checkFileReferences(project.rootObject.props.mainGroup, join(rootDirectory, 'ios'));
  checkBuildPhases(target, [...sourceFileNames, ...REQUIRED_RESOURCES, ...fontFileNames]);
  checkBuildSettings(target, readAppVersion(rootDirectory));
}

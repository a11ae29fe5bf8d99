import assert from 'node:assert';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import {checkAndroidPermissions} from './androidProject';
import {readJson} from './projectFiles';
import {runReactNativeCli} from './reactNativeCli';

const packageSchema = z.object({dependencies: z.record(z.string(), z.string())});

const platformsSchema = z.object({
  android: z.object({sourceDir: z.string()}).nullable(),
  ios: z.object({podspecPath: z.string()}).nullable(),
});
const configSchema = z.object({
  dependencies: z.record(z.string(), z.object({platforms: platformsSchema})),
});

function listNativeDependencies(rootDirectory: string): string[] {
  const {dependencies} = readJson(join(rootDirectory, 'package.json'), packageSchema);
  return Object.keys(dependencies).filter(name => {
    const fileNames = readdirSync(join(rootDirectory, 'node_modules', name));
    return name !== 'react-native' && fileNames.some(fileName => fileName.endsWith('.podspec'));
  });
}

/** Checks that each native dependency is linked on both platforms and adds no permission. */
export function checkAutolinking(rootDirectory: string): void {
  const config = configSchema.parse(JSON.parse(runReactNativeCli(rootDirectory, ['config'])));
  const manifestPaths = listNativeDependencies(rootDirectory).map(name => {
    const platforms = config.dependencies[name]?.platforms;
    assert(platforms?.android && platforms.ios, `${name} is not autolinked on both platforms`);
    return join(platforms.android.sourceDir, 'src/main/AndroidManifest.xml');
  });
  checkAndroidPermissions(rootDirectory, manifestPaths.filter(existsSync));
}

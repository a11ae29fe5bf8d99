import {applyPatch, parsePatch, reversePatch} from 'diff';
import assert from 'node:assert';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';
import {readJson} from './projectFiles';

/** Checks that the installed llama.rn has the patch for its version, which removes prompt logging. */
export function checkLlamaPatch(rootDirectory: string): void {
  const packagePath = join(rootDirectory, 'node_modules/llama.rn/package.json');
  const {version} = readJson(packagePath, z.object({version: z.string()}));
  const patchPath = join(rootDirectory, `patches/llama.rn+${version}.patch`);

  for (const filePatch of parsePatch(readFileSync(patchPath, 'utf8'))) {
    assert(filePatch.newFileName, `${patchPath} names no file`);
    const sourcePath = join(rootDirectory, filePatch.newFileName.replace(/^b\//, ''));
    assert(
      applyPatch(readFileSync(sourcePath, 'utf8'), reversePatch(filePatch)) !== false,
      `${patchPath} is not applied to ${sourcePath}. Run \`npx patch-package\`.`,
    );
  }
}

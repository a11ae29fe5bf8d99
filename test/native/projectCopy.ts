import assert from 'node:assert';
import {cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, dirname, join} from 'node:path';

const COPIED_PATHS = ['android', 'ios', 'app/assets/fonts', 'package.json'];
const GENERATED_DIRECTORY_NAMES = ['.cxx', '.gradle', 'build', 'model', 'Pods'];

/** A temporary copy of the phone projects that a test can modify. Paths are relative to its root. */
export class ProjectCopy {
  readonly rootDirectory = mkdtempSync(join(tmpdir(), 'passiar-project-'));

  constructor() {
    for (const path of COPIED_PATHS) {
      cpSync(join(__dirname, '../..', path), join(this.rootDirectory, path), {
        recursive: true,
        filter: sourcePath => !GENERATED_DIRECTORY_NAMES.includes(basename(sourcePath)),
      });
    }
  }

  writeFile(path: string, content: string): void {
    mkdirSync(join(this.rootDirectory, dirname(path)), {recursive: true});
    writeFileSync(join(this.rootDirectory, path), content);
  }

  replaceText(path: string, pattern: string | RegExp, replacement: string): void {
    const content = readFileSync(join(this.rootDirectory, path), 'utf8');
    const newContent = content.replace(pattern, replacement);
    assert(newContent !== content, `${path} does not contain ${pattern}`);
    this.writeFile(path, newContent);
  }

  deletePath(path: string): void {
    rmSync(join(this.rootDirectory, path), {recursive: true});
  }
}

import {resolve} from 'node:path';

/** Runs a command whose only argument is a file path, and reports its failure in one line. */
export function runFileCommand(usage: string, run: (filePath: string) => Promise<void>): void {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (!argument || argument.startsWith('-') || extraArguments.length > 0) {
    console.error(`Usage: ${usage}`);
    process.exitCode = 2;
    return;
  }
  // npm runs scripts in the project root, and stores the caller's directory in INIT_CWD.
  run(resolve(process.env.INIT_CWD ?? '.', argument)).catch((error: Error) => {
    console.error(`${argument}: ${error.message}`);
    process.exitCode = 1;
  });
}

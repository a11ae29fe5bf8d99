import type {Llama} from 'node-llama-cpp';

let sharedLlama: Promise<Llama> | undefined;

/** node-llama-cpp uses top-level await, so CommonJS can only import it dynamically. */
export function loadLlama(): Promise<Llama> {
  sharedLlama ??= import('node-llama-cpp').then(({getLlama, LlamaLogLevel}) =>
    getLlama({build: 'never', logLevel: LlamaLogLevel.error, maxThreads: 0}),
  );
  return sharedLlama;
}

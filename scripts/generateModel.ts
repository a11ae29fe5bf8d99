import {writeFile} from 'node:fs/promises';
import {BENCHMARK_SHAPE, buildGguf} from '../test/gguf/buildGguf';
import {runFileCommand} from './model/runFileCommand';

runFileCommand('npm run generate:model -- FILE.gguf', async filePath => {
  await writeFile(filePath, buildGguf({shape: BENCHMARK_SHAPE}), {flag: 'wx'});
  console.log(`Wrote a model with random weights. Its replies are random syllables. Run it with:
  MODEL_PATH="${filePath}" npm run dev`);
});

import {join} from 'node:path';
import {runFileCommand} from './model/runFileCommand';
import {MODEL_DIRECTORY, stageModel} from './model/stageModel';

const ASSET_PACK_LIMIT_BYTES = 1.5e9;

runFileCommand('npm run bundle:model -- FILE.gguf', async filePath => {
  const {sizeBytes, sha256, metadata} = await stageModel(filePath, join(__dirname, '..'));
  console.log(`Staged ${metadata.name} in ${MODEL_DIRECTORY}
  Architecture     ${metadata.architecture}
  Quantisation     ${metadata.quantisation}
  Trained context  ${metadata.trainedContext}
  Licence          ${metadata.licence ?? 'not stated in the file'}
  Size             ${sizeBytes} bytes
  SHA-256          ${sha256}`);
  if (sizeBytes > ASSET_PACK_LIMIT_BYTES) {
    console.warn('Warning: the file exceeds the 1.5 GB limit of a Google Play asset pack.');
  }
});

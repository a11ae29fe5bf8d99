import {startPreviewServer} from './previewServer';

const DEFAULT_PORT = 5173;

async function main(): Promise<void> {
  const {url} = await startPreviewServer({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    isProduction: false,
    modelPath: process.env.MODEL_PATH || undefined,
  });
  console.log(`Passiar preview: ${url}`);
}

main().catch((error: Error) => {
  console.error(`The preview did not start: ${error.message}`);
  process.exit(1);
});

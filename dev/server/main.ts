import {startPreviewServer} from './previewServer';

const DEFAULT_PORT = 5173;

async function main(): Promise<void> {
  const {url} = await startPreviewServer({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    isProduction: false,
  });
  console.log(`Passiar preview: ${url}`);
}

void main();

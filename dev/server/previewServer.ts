import express from 'express';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {readModelManifest} from '../../scripts/model/readModelManifest';
import {attachEngineBridge} from '../engine/engineBridgeServer';
import {STAND_IN_PATH} from '../standIn/addresses';
import {createStandInRouter} from '../standIn/standInRouter';

const VITE_OPTIONS = {configFile: 'dev/vite.config.mts', logLevel: 'error'} as const;

interface PreviewServerOptions {
  /** 0 chooses a free port. */
  port: number;
  /** Serves a production build instead of modules that reload on change. */
  isProduction: boolean;
  /** A GGUF file that llama.cpp runs instead of the scripted model. */
  modelPath?: string;
}

interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves the preview and the stand-in services on loopback. */
export async function startPreviewServer({
  port,
  isProduction,
  modelPath,
}: PreviewServerOptions): Promise<PreviewServer> {
  const app = express();
  const server = createServer(app);
  app.use(STAND_IN_PATH, createStandInRouter());

  const manifest = modelPath === undefined ? null : await readModelManifest(modelPath);
  app.get('/model-manifest.json', (_request, response) => response.json(manifest));
  if (modelPath !== undefined) {
    attachEngineBridge(server, modelPath);
  }

  const vite = await import('vite');
  if (isProduction) {
    await vite.build(VITE_OPTIONS);
    app.use(express.static('build/preview'));
  } else {
    const viteServer = await vite.createServer({
      ...VITE_OPTIONS,
      server: {middlewareMode: true, hmr: {server}},
    });
    app.use(viteServer.middlewares);
    server.on('close', () => viteServer.close());
  }

  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

import type {IncomingMessage, Server} from 'node:http';
import {createBirpc} from 'birpc';
import pLimit from 'p-limit';
import {WebSocketServer, type WebSocket} from 'ws';
import {EngineError} from '../../app/services/inferenceEngine';
import type {LlamaSession} from '../../app/services/llama/llamaSession';
import {
  BRIDGE_PATH,
  CHANNEL_OPTIONS,
  type ClientFunctions,
  type ServerFunctions,
} from './bridgeProtocol';
import {openDesktopSession} from './desktopEngine';

/** Browsers let any site open a WebSocket to loopback, so only the preview's origin is accepted. */
function isPreviewOrigin({headers, socket}: IncomingMessage): boolean {
  const origins = ['localhost', '127.0.0.1'].map(host => `http://${host}:${socket.localPort}`);
  return origins.includes(headers.origin ?? '');
}

function serveSession(socket: WebSocket, modelPath: string): void {
  // Makes the release after a closed connection wait for a running load or generation.
  const enqueue = pLimit(1);
  let session: LlamaSession | null = null;
  let generationController = new AbortController();

  function getSession(): LlamaSession {
    if (!session) {
      throw new EngineError('notLoaded', 'The connection has no open session');
    }
    return session;
  }

  async function releaseSession(): Promise<void> {
    await session?.release();
    session = null;
  }

  const functions: ServerFunctions = {
    openSession: parameters =>
      enqueue(async () => {
        await releaseSession();
        session = await openDesktopSession({...parameters, modelPath}, client.reportProgress);
        const {usesGpu, controlTokens, addedTokenCount} = session;
        return {usesGpu, controlTokens, addedTokenCount};
      }),
    formatChat: messages => getSession().formatChat(messages),
    countTokens: text => getSession().countTokens(text),
    generateText: request => {
      generationController = new AbortController();
      const {signal} = generationController;
      return enqueue(() => getSession().generateText(request, client.reportText, signal));
    },
    abortGeneration: () => generationController.abort(),
    release: () => enqueue(releaseSession),
  };

  const client = createBirpc<ClientFunctions, ServerFunctions>(functions, {
    ...CHANNEL_OPTIONS,
    eventNames: ['reportProgress', 'reportText'],
    post: data => socket.send(data),
    on: listener => socket.on('message', listener),
    onGeneralError: () => {
      socket.close(1007, 'The message is not JSON');
      return true;
    },
  });

  socket.on('error', console.error);
  socket.on('close', () => {
    functions.abortGeneration();
    functions.release().catch(console.error);
  });
}

/** Serves llama.cpp to the preview. It loads only modelPath, whichever path a client names. */
export function attachEngineBridge(httpServer: Server, modelPath: string): void {
  const webSocketServer = new WebSocketServer({noServer: true});
  httpServer.on('upgrade', (request, socket, head) => {
    // Vite handles the other paths.
    if (request.url !== BRIDGE_PATH) {
      return;
    }
    if (!isPreviewOrigin(request)) {
      socket.destroy();
      return;
    }
    webSocketServer.handleUpgrade(request, socket, head, client => serveSession(client, modelPath));
  });
}

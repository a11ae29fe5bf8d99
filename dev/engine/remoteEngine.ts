import {createBirpc} from 'birpc';
import type {InferenceEngine, LoadParameters} from '../../app/services/inferenceEngine';
import type {LlamaSession} from '../../app/services/llama/llamaSession';
import {createSessionEngine} from '../../app/services/llama/sessionEngine';
import {
  BRIDGE_PATH,
  CHANNEL_OPTIONS,
  type ClientFunctions,
  type ServerFunctions,
} from './bridgeProtocol';

function connectToPreviewServer(): WebSocket {
  return new WebSocket(`ws://${location.host}${BRIDGE_PATH}`);
}

function waitUntilOpen(socket: WebSocket): Promise<unknown> {
  return new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('error', () => reject(new Error(`Cannot connect to ${socket.url}`)));
  });
}

async function openRemoteSession(
  socket: WebSocket,
  parameters: LoadParameters,
  onProgress: (fraction: number) => void,
): Promise<LlamaSession> {
  const functions: ClientFunctions = {reportProgress: onProgress, reportText: () => {}};
  const server = createBirpc<ServerFunctions, ClientFunctions>(functions, {
    ...CHANNEL_OPTIONS,
    eventNames: ['abortGeneration'],
    post: data => socket.send(data),
    on: listener => socket.addEventListener('message', event => listener(event.data)),
  });
  socket.addEventListener('close', () => server.$close());

  await waitUntilOpen(socket);
  const properties = await server.openSession(parameters).catch((error: unknown) => {
    socket.close();
    throw error;
  });
  return {
    ...properties,
    formatChat: server.formatChat,
    countTokens: server.countTokens,
    generateText: (request, onText, signal) => {
      const requestAbort = (): void => void server.abortGeneration();
      functions.reportText = onText;
      signal.addEventListener('abort', requestAbort);
      return server
        .generateText(request)
        .finally(() => signal.removeEventListener('abort', requestAbort));
    },
    release: async () => {
      // The server has already released the session of a closed connection.
      if (!server.$closed) {
        await server.release();
        socket.close();
      }
    },
  };
}

/** Runs the model that the preview server was started with. */
export function createRemoteEngine(connect = connectToPreviewServer): InferenceEngine {
  return createSessionEngine((parameters, onProgress) =>
    openRemoteSession(connect(), parameters, onProgress),
  );
}

import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {TestContext} from 'node:test';
import NodeWebSocket from 'ws';
import {BRIDGE_PATH} from '../../dev/engine/bridgeProtocol';
import {attachEngineBridge} from '../../dev/engine/engineBridgeServer';

export function createTemporaryDirectory(context: TestContext): string {
  const directory = mkdtempSync(join(tmpdir(), 'passiar-'));
  context.after(() => rmSync(directory, {recursive: true}));
  return directory;
}

export function writeModelFile(context: TestContext, bytes: Uint8Array): string {
  const modelPath = join(createTemporaryDirectory(context), 'generated.gguf');
  writeFileSync(modelPath, bytes);
  return modelPath;
}

/** Starts a bridge on a free loopback port. Resolves to a function that connects to it. */
export async function startBridge(
  context: TestContext,
  modelPath: string,
): Promise<(origin?: string) => WebSocket> {
  const server = createServer().listen(0, '127.0.0.1');
  attachEngineBridge(server, modelPath);
  context.after(() => void server.close());
  await once(server, 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  // Node 20 has no global WebSocket. ws implements the part of it that the client uses.
  return (origin = `http://${host}`) =>
    new NodeWebSocket(`ws://${host}${BRIDGE_PATH}`, {origin}) as unknown as WebSocket;
}

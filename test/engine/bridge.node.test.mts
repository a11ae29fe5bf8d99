import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {createRemoteEngine} from '../../dev/engine/remoteEngine';
import {buildGguf} from '../gguf/buildGguf';
import {completeText} from './completeText';
import {startBridge, writeModelFile} from './fixtures';

async function loadEngine(context, connect) {
  const engine = createRemoteEngine(connect);
  await engine.load({modelPath: 'ignored.gguf', contextSize: 512, allowGpu: false}, () => {});
  context.after(() => engine.release());
  return engine;
}

test('refuses a connection from another origin', async context => {
  const connect = await startBridge(context, writeModelFile(context, buildGguf()));

  const load = loadEngine(context, () => connect('http://other.invalid'));

  await assert.rejects(load, {code: 'loadFailed', message: /Cannot connect/});
});

test('closes a connection that sends something other than JSON', async context => {
  const socket = (await startBridge(context, writeModelFile(context, buildGguf())))();
  await once(socket, 'open');

  socket.send('{');

  const [closeCode] = await once(socket, 'close');
  assert.equal(closeCode, 1007);
});

test('serves a new client after a connection closes during a reply', async context => {
  const connect = await startBridge(context, writeModelFile(context, buildGguf()));
  const socket = connect();
  const firstEngine = await loadEngine(context, () => socket);
  const interrupted = completeText(firstEngine, {maxNewTokens: 400, onToken: () => socket.close()});
  await assert.rejects(interrupted, {code: 'generationFailed'});

  const secondEngine = await loadEngine(context, connect);

  assert.equal((await completeText(secondEngine)).stopReason, 'length');
});

test('passes on the cause of a failed load', async context => {
  const connect = await startBridge(context, writeModelFile(context, Buffer.from('<html>')));

  await assert.rejects(loadEngine(context, connect), {code: 'loadFailed', message: /not GGUF/});
});

import express from 'express';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createSessionUrl, STAND_IN_PATH} from './addresses';
import {StandInClient} from './standInClient';
import {createStandInRouter} from './standInRouter';

/** Runs the server on loopback for one Jest file. The client has a new session in each test. */
export function setUpStandIn(): StandInClient {
  const server = createServer(express().use(STAND_IN_PATH, createStandInRouter()));
  const client = new StandInClient('');

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(() => {
    const {port} = server.address() as AddressInfo;
    client.baseUrl = createSessionUrl(`http://127.0.0.1:${port}`, randomUUID());
  });
  afterAll(async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  });

  return client;
}

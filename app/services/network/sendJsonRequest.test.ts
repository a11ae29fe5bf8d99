// Runs axios over React Native's own XMLHttpRequest, with the native module below it mocked.
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import ReactNativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import {RequestController} from './requestController';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const listeners = new Map();
  return {
    __esModule: true,
    default: {
      addListener(eventName, listener) {
        listeners.set(eventName, listener);
        return {remove: () => listeners.delete(eventName)};
      },
      emitEvent: (eventName, ...values) => listeners.get(eventName)?.([1, ...values]),
      sendRequest: jest.fn((...args) => args.find(arg => typeof arg === 'function')(1)),
      abortRequest: jest.fn(),
    },
  };
});

// axios looks for XMLHttpRequest when it is loaded.
global.XMLHttpRequest = ReactNativeXMLHttpRequest;
const {sendJsonRequest} = jest.requireActual('./sendJsonRequest');

const UNKNOWN_BYTE_COUNT = -1;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

async function startRequest(options = {}) {
  const request = {url: 'https://search.example/', ...options};
  const result = sendJsonRequest(request, new RequestController()).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  RCTNetworking.emitEvent('didReceiveNetworkResponse', 200, {'Content-Type': 'application/json'});
  return {result};
}

function receiveText(text, byteCount = UNKNOWN_BYTE_COUNT) {
  RCTNetworking.emitEvent('didReceiveNetworkIncrementalData', text, byteCount, UNKNOWN_BYTE_COUNT);
}

test('parses a response that arrives in parts', async () => {
  const {result} = await startRequest();

  receiveText('{"title":');
  receiveText('"Ærø"}');
  RCTNetworking.emitEvent('didCompleteNetworkResponse', null, false);

  expect(await result).toEqual({
    statusCode: 200,
    headers: {'content-type': 'application/json'},
    body: {title: 'Ærø'},
  });
});

test('asks the native module not to use cookies', async () => {
  await startRequest();

  const withCredentials = RCTNetworking.sendRequest.mock.lastCall.at(-1);
  expect(withCredentials).toBe(false);
});

test.each([
  ['iOS, which reports the byte count', 120],
  ['Android, which reports none', UNKNOWN_BYTE_COUNT],
])('aborts an oversized response before its end on %s', async (_platform, byteCount) => {
  const {result} = await startRequest({maxResponseBytes: 100});

  receiveText('x'.repeat(60));
  receiveText('x'.repeat(60), byteCount);
  await jest.advanceTimersByTimeAsync(1000);

  expect(RCTNetworking.abortRequest).toHaveBeenCalled();
  expect(await result).toMatchObject({code: 'tooLarge'});
});

test('aborts at timeoutMs although data keeps arriving', async () => {
  const {result} = await startRequest({timeoutMs: 8000});

  for (let second = 0; second < 8; second += 1) {
    receiveText(' ');
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(RCTNetworking.abortRequest).toHaveBeenCalled();
  expect(await result).toMatchObject({code: 'timeout'});
});

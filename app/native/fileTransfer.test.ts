import {disk, downloadJobs, readFile, resetFs} from '../../test/native/reactNativeFs';
import {fileSystem} from './fileSystem';
import {fileTransfer} from './fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/native/reactNativeFs'),
);
jest.mock('react-native-device-info', () => jest.requireActual('../../test/native/deviceInfo'));

const REQUEST = {
  url: 'https://files.test/model.gguf',
  headers: {Range: 'bytes=0-2'},
  destinationPath: 'temporary/chunk',
  validateResponse: () => {},
};

function rejectResponse() {
  throw new Error('Unexpected response');
}

async function startTransfer(overrides = {}) {
  const controller = new AbortController();
  const transfer = fileTransfer.downloadToFile({...REQUEST, ...overrides}, controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  return {transfer, controller, job: downloadJobs.at(-1)};
}

beforeEach(() => {
  resetFs();
  jest.useFakeTimers();
});

test('replaces the destination with the response body', async () => {
  const {transfer, job} = await startTransfer();
  await fileSystem.appendText('temporary/chunk', 'previous content');

  job.resolve(206, 'abc');
  await transfer;

  expect(await readFile(fileSystem.getAbsolutePath('temporary/chunk'), 'utf8')).toBe('abc');
});

test('requests an unencoded, uncached range', async () => {
  const {job} = await startTransfer();

  expect(job.options).toMatchObject({
    fromUrl: REQUEST.url,
    headers: {Range: 'bytes=0-2', 'Accept-Encoding': 'identity'},
    cacheable: false,
  });
});

test('lowercases the header names', async () => {
  const {transfer, job} = await startTransfer();

  job.resolve(206, 'abc', {'Content-Range': 'bytes 0-2/9'});

  expect(await transfer).toEqual({statusCode: 206, headers: {'content-range': 'bytes 0-2/9'}});
});

test('resolves for a non-2xx response', async () => {
  const {transfer, job} = await startTransfer();

  job.resolve(404, 'Not found');

  expect(await transfer).toEqual({statusCode: 404, headers: {}});
});

test('stops the job as soon as validateResponse rejects the headers', async () => {
  const {transfer, job} = await startTransfer({validateResponse: rejectResponse});

  job.emitBegin(200);

  await expect(transfer).rejects.toThrow('Unexpected response');
  expect(job.isStopped).toBe(true);
});

test('validates a response for which begin is not called', async () => {
  const {transfer, job} = await startTransfer({validateResponse: rejectResponse});

  job.resolve(200, '');

  await expect(transfer).rejects.toThrow('Unexpected response');
});

test('rejects after a dropped connection that leaves the job pending', async () => {
  const {transfer, job} = await startTransfer();

  job.emitResumable();

  await expect(transfer).rejects.toThrow('dropped');
});

test('deletes the partial file of a failed job', async () => {
  const {transfer, job} = await startTransfer();
  disk.files.set(job.options.toFile, Buffer.from('a'));

  job.reject(new Error('unexpected end of stream'));

  await expect(transfer).rejects.toThrow('unexpected end of stream');
  expect(disk.files.size).toBe(0);
});

test('stops the job on abort', async () => {
  const {transfer, controller, job} = await startTransfer();

  controller.abort();

  await expect(transfer).rejects.toThrow('aborted');
  expect(job.isStopped).toBe(true);
});

test('starts no job when the abort comes first', async () => {
  const controller = new AbortController();
  const transfer = fileTransfer.downloadToFile(REQUEST, controller.signal);

  controller.abort();

  await expect(transfer).rejects.toThrow('aborted');
  expect(downloadJobs).toEqual([]);
});

test('stops a job that exceeds the total timeout', async () => {
  const {transfer, job} = await startTransfer();

  jest.advanceTimersByTime(10 * 60_000);

  await expect(transfer).rejects.toThrow('exceeded');
  expect(job.isStopped).toBe(true);
});

test('leaves no timer after a completed transfer', async () => {
  const {transfer, job} = await startTransfer();

  job.resolve(206, 'abc');
  await transfer;

  expect(jest.getTimerCount()).toBe(0);
});

test('keeps the destination intact when an aborted job writes later', async () => {
  const aborted = await startTransfer();
  aborted.controller.abort();
  await expect(aborted.transfer).rejects.toThrow('aborted');
  const {transfer, job} = await startTransfer();
  job.resolve(206, 'abc');
  await transfer;

  aborted.job.resolve(206, '');

  expect(await readFile(fileSystem.getAbsolutePath('temporary/chunk'), 'utf8')).toBe('abc');
});

import {type Request, type Response, Router} from 'express';
import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import {sendBody} from '../faults';
import {DEFAULT_BYTES_PER_SECOND, DOWNLOAD_SPEED_PATH} from './downloadControl';
import {getModelFiles, type ModelFile} from './modelFiles';

async function sendFile(
  request: Request,
  response: Response,
  {bytes, sha256}: ModelFile,
  bytesPerSecond: number,
): Promise<void> {
  const ranges = request.range(bytes.length);
  if (typeof ranges === 'number') {
    response.status(416).set('Content-Range', `bytes */${bytes.length}`).end();
    return;
  }
  response.type('bin').set({'Accept-Ranges': 'bytes', ETag: `"${sha256}"`});
  const range = ranges?.[0];
  if (!range) {
    sendBody(response, bytes, 0);
    return;
  }
  const body = bytes.subarray(range.start, range.end + 1);
  await delay((body.length * 1000) / bytesPerSecond, undefined, {ref: false});
  response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${bytes.length}`);
  sendBody(response, body, range.start);
}

/** Redirects each listed URL to a signed one under /storage, which expires after one request. */
export function createFileRouter(): Router {
  const router = Router();
  const validSignatures = new Set<string>();
  let bytesPerSecond = DEFAULT_BYTES_PER_SECOND;

  router.put(`${DOWNLOAD_SPEED_PATH}/:bytesPerSecond`, (request, response) => {
    bytesPerSecond = Number(request.params.bytesPerSecond);
    response.sendStatus(204);
  });

  router.get(
    ['/catalog/:fileName', '/demo/models/releases/download/:tag/:fileName'],
    (request, response) => {
      const signature = randomUUID();
      validSignatures.add(signature);
      response.redirect(
        `${request.baseUrl}/storage/${request.params.fileName}?signature=${signature}`,
      );
    },
  );

  router.get('/storage/:fileName', async (request, response) => {
    const file = Object.values(await getModelFiles()).find(
      ({fileName}) => fileName === request.params.fileName,
    );
    if (!validSignatures.delete(String(request.query.signature))) {
      response.sendStatus(403);
    } else if (file) {
      await sendFile(request, response, file, bytesPerSecond);
    } else {
      response.sendStatus(404);
    }
  });

  return router;
}

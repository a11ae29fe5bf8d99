import {type Response, Router} from 'express';
import {type Fault, FAULTS_PATH, faultSchema} from './controlProtocol';

function getFaultOffset(fault: Fault): number | undefined {
  return 'atByte' in fault ? fault.atByte : undefined;
}

function consumeFault(fault: Fault): void {
  if (fault.count !== undefined) {
    fault.count -= 1;
  }
}

/** Sends the bytes of a file from startOffset on, up to the first fault whose atByte they include. */
export function sendBody(response: Response, bytes: Uint8Array, startOffset: number): void {
  const faults: Fault[] = response.locals.faults;
  const [interruption] = faults
    .map(fault => ({fault, length: (getFaultOffset(fault) ?? Infinity) - startOffset}))
    .filter(({length}) => length >= 0 && length < bytes.length)
    .sort((first, second) => first.length - second.length);

  response.setHeader('Content-Length', bytes.length);
  if (!interruption) {
    response.end(bytes);
    return;
  }
  consumeFault(interruption.fault);
  response.flushHeaders();
  response.write(bytes.subarray(0, interruption.length));
  if (interruption.fault.type === 'drop') {
    response.socket?.end();
  }
}

/** Stores a session's faults, and applies the oldest matching one to each request. */
export function createFaultRouter(): Router {
  const router = Router();
  let faults: Fault[] = [];

  router.post(FAULTS_PATH, (request, response) => {
    faults.push(faultSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.delete(FAULTS_PATH, (_request, response) => {
    faults = [];
    response.sendStatus(204);
  });

  router.use((request, response, next) => {
    const matchingFaults = faults.filter(
      ({path, count}) => request.path.includes(path) && count !== 0,
    );
    response.locals.faults = matchingFaults;
    const fault = matchingFaults.find(candidate => getFaultOffset(candidate) === undefined);
    if (!fault) {
      next();
      return;
    }
    consumeFault(fault);
    switch (fault.type) {
      case 'respond':
        response.status(fault.statusCode).set(fault.headers).send(fault.body);
        break;
      case 'ignoreRange':
        delete request.headers.range;
        next();
        break;
      case 'drop':
        request.socket.destroy();
        break;
      case 'hang':
        break;
    }
  });

  return router;
}

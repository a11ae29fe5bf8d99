import {Router} from 'express';
import {type LoggedRequest, REQUESTS_PATH} from './controlProtocol';

/** Logs a session's requests, except those that control the server. */
export function createRequestLogRouter(): Router {
  const router = Router();
  const loggedRequests: LoggedRequest[] = [];

  router.get(REQUESTS_PATH, (_request, response) => {
    response.json(loggedRequests);
  });

  router.use(({method, path, query, headers, body}, response, next) => {
    if (!path.startsWith('/control/')) {
      const loggedRequest = {method, path, query, headers: {...headers}, body, isClosed: false};
      loggedRequests.push(loggedRequest);
      response.on('close', () => {
        loggedRequest.isClosed = true;
      });
    }
    next();
  });

  return router;
}

import {json, Router} from 'express';
import {createFaultRouter} from './faults';
import {createFeedbackRouter} from './feedbackRouter';
import {createModelsRouter} from './models/modelsRouter';
import {createRequestLogRouter} from './requestLog';
import {createSearchRouter} from './searchRouter';

function createSessionRouter(): Router {
  return Router().use(
    json({limit: '50mb'}),
    createRequestLogRouter(),
    createFaultRouter(),
    createSearchRouter(),
    createFeedbackRouter(),
    createModelsRouter(),
  );
}

/** Serves every online service under /SESSION_ID. The first request with an ID starts its session. */
export function createStandInRouter(): Router {
  const routersBySessionId = new Map<string, Router>();
  return Router().use('/:sessionId', (request, response, next) => {
    const {sessionId} = request.params;
    const sessionRouter = routersBySessionId.get(sessionId) ?? createSessionRouter();
    routersBySessionId.set(sessionId, sessionRouter);
    // Chromium repeats a request that fails on a reused connection, which would hide a fault.
    response.set('Connection', 'close');
    sessionRouter(request, response, next);
  });
}

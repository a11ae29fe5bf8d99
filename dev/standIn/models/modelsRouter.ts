import {type Request, Router} from 'express';
import {z} from 'zod';
import {createFileRouter} from './fileRouter';
import {createCatalog, createReleases} from './listings';
import {getModelFiles} from './modelFiles';

const pagingSchema = z.object({
  page: z.coerce.number().int().min(1).catch(1),
  per_page: z.coerce.number().int().min(1).max(100).catch(30),
});

function getSessionUrl(request: Request): string {
  return `${request.protocol}://${request.host}${request.baseUrl}`;
}

/** Serves the catalog, the hub's GitHub releases list and the files that they list. */
export function createModelsRouter(): Router {
  const router = Router();

  router.get('/catalog/models.json', async (request, response) => {
    response.json(createCatalog(await getModelFiles(), getSessionUrl(request)));
  });

  router.get('/repos/demo/models/releases', async (request, response) => {
    const {page, per_page: pageSize} = pagingSchema.parse(request.query);
    const releases = createReleases(await getModelFiles(), getSessionUrl(request));
    response.json(releases.slice((page - 1) * pageSize, page * pageSize));
  });

  return router.use(createFileRouter());
}

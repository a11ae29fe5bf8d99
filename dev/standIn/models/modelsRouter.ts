import {Router} from 'express';

export function createModelsRouter(): Router {
  return Router();
}

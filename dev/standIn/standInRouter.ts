import {Router} from 'express';

export function createStandInRouter(): Router {
  return Router();
}

import common from './common.json';
import chat from './chat.json';
import summary from './summary.json';
import markdown from './markdown.json';
import list from './list.json';
import backup from './backup.json';
import settings from './settings.json';
import about from './about.json';
import models from './models.json';
import online from './online.json';
import feedback from './feedback.json';

export const da = {
  common,
  chat,
  summary,
  markdown,
  list,
  backup,
  settings,
  about,
  models,
  online,
  feedback,
};

import accounts from './accounts.json';
import billing from './billing.json';
import common from './common.json';
import friends from './friends.json';
import history from './history.json';
import home from './home.json';
import lessons from './lessons.json';
import matching from './matching.json';
import progress from './progress.json';
import review from './review.json';
import rooms from './rooms.json';
import safety from './safety.json';
import server from './server.json';
import settings from './settings.json';
import shell from './shell.json';
import tutor from './tutor.json';
import voice from './voice.json';

export default {
  accounts,
  billing,
  common,
  friends,
  history,
  home,
  lessons,
  matching,
  progress,
  review,
  rooms,
  safety,
  server,
  settings,
  shell,
  tutor,
  voice,
};

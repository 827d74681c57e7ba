import { aiRead } from './aiRead';
import { cards } from './cards';
import { common } from './common';
import { comparison } from './comparison';
import { dictionary } from './dictionary';
import { history } from './history';
import { legal } from './legal';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { profiles } from './profiles';
import { report } from './report';
import { result } from './result';
import { review } from './review';
import { scan } from './scan';
import { settings } from './settings';

export const ja = {
  aiRead,
  cards,
  common,
  comparison,
  dictionary,
  history,
  legal,
  onboarding,
  premium,
  profiles,
  report,
  result,
  review,
  scan,
  settings,
};

import { account } from './account';
import { achievements } from './achievements';
import { analytics } from './analytics';
import { common } from './common';
import { compare } from './compare';
import { errors } from './errors';
import { history } from './history';
import { home } from './home';
import { notifications } from './notifications';
import { privacy } from './privacy';
import { receipt } from './receipt';
import { review } from './review';
import { rules } from './rules';
import { scan } from './scan';
import { settings } from './settings';
import { sync } from './sync';

export const es = {
  account,
  achievements,
  analytics,
  common,
  compare,
  errors,
  history,
  home,
  notifications,
  privacy,
  receipt,
  review,
  rules,
  scan,
  settings,
  sync,
};

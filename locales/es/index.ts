import { auth } from '@/locales/es/auth';
import { billing } from '@/locales/es/billing';
import { board } from '@/locales/es/board';
import { classes } from '@/locales/es/classes';
import { common } from '@/locales/es/common';
import { downloads } from '@/locales/es/downloads';
import { explore } from '@/locales/es/explore';
import { history } from '@/locales/es/history';
import { nutrition } from '@/locales/es/nutrition';
import { pairing } from '@/locales/es/pairing';
import { plan } from '@/locales/es/plan';
import { player } from '@/locales/es/player';
import { profile } from '@/locales/es/profile';
import { programs } from '@/locales/es/programs';
import { questionnaire } from '@/locales/es/questionnaire';
import { reminders } from '@/locales/es/reminders';
import { shopping } from '@/locales/es/shopping';
import { sync } from '@/locales/es/sync';
import { tv } from '@/locales/es/tv';
import { wellbeing } from '@/locales/es/wellbeing';

export const es = {
  auth,
  billing,
  board,
  classes,
  common,
  downloads,
  explore,
  history,
  nutrition,
  pairing,
  plan,
  player,
  profile,
  programs,
  questionnaire,
  reminders,
  shopping,
  sync,
  tv,
  wellbeing,
};

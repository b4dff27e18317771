import { auth } from '@/locales/en/auth';
import { billing } from '@/locales/en/billing';
import { board } from '@/locales/en/board';
import { classes } from '@/locales/en/classes';
import { common } from '@/locales/en/common';
import { downloads } from '@/locales/en/downloads';
import { explore } from '@/locales/en/explore';
import { history } from '@/locales/en/history';
import { nutrition } from '@/locales/en/nutrition';
import { pairing } from '@/locales/en/pairing';
import { plan } from '@/locales/en/plan';
import { player } from '@/locales/en/player';
import { profile } from '@/locales/en/profile';
import { programs } from '@/locales/en/programs';
import { questionnaire } from '@/locales/en/questionnaire';
import { reminders } from '@/locales/en/reminders';
import { shopping } from '@/locales/en/shopping';
import { sync } from '@/locales/en/sync';
import { tv } from '@/locales/en/tv';
import { wellbeing } from '@/locales/en/wellbeing';

export const en = {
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

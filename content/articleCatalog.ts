import type { Article } from '@/types/article';

import { BEING_LEFT_OUT } from './articles/beingLeftOut';
import { BIG_FEELINGS } from './articles/bigFeelings';
import { DBT_SKILLS } from './articles/dbtSkills';
import { GETTING_HELP } from './articles/gettingHelp';
import { LOOSENING_A_THOUGHT } from './articles/looseningAThought';
import { READING_TONE } from './articles/readingTone';
import { SELF_COMPASSION } from './articles/selfCompassion';
import { SLOW_BREATHING } from './articles/slowBreathing';
import { VENTING } from './articles/venting';
import { WAIT_AND_SPIRAL } from './articles/waitAndSpiral';
import { WHAT_RSD_IS } from './articles/whatRsdIs';
import { WORRIES } from './articles/worries';

/** In reading order. */
export const ARTICLES: Article[] = [
  WHAT_RSD_IS,
  SLOW_BREATHING,
  GETTING_HELP,
  WORRIES,
  VENTING,
  BIG_FEELINGS,
  BEING_LEFT_OUT,
  READING_TONE,
  WAIT_AND_SPIRAL,
  DBT_SKILLS,
  LOOSENING_A_THOUGHT,
  SELF_COMPASSION,
];

import { MEMORIAL_SCENES } from './memorial';
import { PLAN_SCENES } from './plan';
import { QUIZ_SCENES } from './quiz';
import { READING_SCENES } from './reading';

export const BIBLE_SCENES = [...READING_SCENES, ...PLAN_SCENES, ...MEMORIAL_SCENES, ...QUIZ_SCENES];

import {
  answerQuestion,
  getChapter,
  longPress,
  openBibleTab,
  openBook,
  playRound,
} from '@/e2e/support/bible';
import type { Preview } from '@/e2e/support/preview';
import type { Scene } from '@/e2e/support/scene';

/** Continues on the first question of the daily quiz, which starts with Exodus 3. */
function createQuizScene(state: string, act?: (preview: Preview) => Promise<unknown>): Scene {
  return {
    name: `quiz-${state}`,
    sample: 'bible-today-done',
    async prepare(preview) {
      await openBibleTab(preview);
      await preview.tapControl(preview.t('quiz.daily.start'));
      await act?.(preview);
    },
  };
}

async function openExodusQuiz(preview: Preview) {
  await openBook(preview, 'EXO');
  await longPress(getChapter(preview, 'EXO', 1));
}

async function openAchievements(preview: Preview) {
  await openBibleTab(preview);
  await preview.tapControl(preview.t('quiz.achievements.title'));
  await preview.getControl(new RegExp(preview.t('quiz.badges.firstQuiz.name'))).waitFor();
}

export const QUIZ_SCENES: Scene[] = [
  createQuizScene('question'),
  createQuizScene('correct', (preview) => answerQuestion(preview, 'EXO', true)),
  createQuizScene('wrong', (preview) => answerQuestion(preview, 'EXO', false)),
  createQuizScene('leave', async (preview) => {
    await answerQuestion(preview, 'EXO', true);
    await preview.tapControl(preview.t('common.close'));
  }),
  createQuizScene('result', (preview) => playRound(preview, 'EXO', 3)),
  {
    name: 'quiz-replay',
    sample: 'bible-reading',
    async prepare(preview) {
      await openExodusQuiz(preview);
      await playRound(preview, 'EXO', 1);
    },
  },
  {
    name: 'quiz-no-questions',
    sample: 'bible-reading',
    parameters: { questions: 'none' },
    prepare: openExodusQuiz,
  },
  { name: 'quiz-achievements-empty', sample: 'empty', prepare: openAchievements },
  { name: 'quiz-achievements', sample: 'bible-reading', prepare: openAchievements },
  { name: 'quiz-achievements-extreme', sample: '10-years', prepare: openAchievements },
  {
    name: 'quiz-badge',
    sample: 'bible-reading',
    async prepare(preview) {
      await openAchievements(preview);
      await preview.tapControl(new RegExp(preview.t('quiz.badges.firstQuiz.name')));
    },
  },
];

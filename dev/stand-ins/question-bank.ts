import { previewOptions } from '@/dev/preview-options';
import { bundledQuestionBank } from '@/services/quiz/bundled-question-bank';
import type { QuestionBank } from '@/services/quiz/question-bank';

/** The app's own questions, or none with `?questions=none`. */
export const previewQuestionBank: QuestionBank =
  previewOptions.get('questions') === 'none'
    ? { loadQuestions: async () => [] }
    : bundledQuestionBank;

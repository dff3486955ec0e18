/// <reference types="expo/types/metro-require" />
import type { Question } from '@/lib/quiz/question';
import type { QuestionBank } from './question-bank';

export const bundledQuestionBank: QuestionBank = {
  async loadQuestions(locale, bookCode) {
    // Metro bundles every file of a context, and evaluates each on its first request.
    const requireFile = require.context('../../assets/data/questions', true, /\.json$/);
    const path = `./${locale}/${bookCode}.json`;
    return requireFile.keys().includes(path) ? requireFile<Question[]>(path) : [];
  },
};

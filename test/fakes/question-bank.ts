import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Question } from '@/lib/quiz/question';
import type { BookCode } from '@/lib/reading/books';
import type { Locale } from '@/lib/settings/locale';

const QUESTIONS_DIRECTORY = join(__dirname, '../../assets/data/questions');

export function readQuestionFile(locale: Locale, bookCode: BookCode): Question[] {
  return JSON.parse(readFileSync(join(QUESTIONS_DIRECTORY, locale, `${bookCode}.json`), 'utf8'));
}

/** Serves the app's question files from disk. */
export function createFakeQuestionBank() {
  const questionBank = {
    /** Chapter numbers that have no questions, in any book. */
    omittedChapters: [] as number[],
    /** `locale/bookCode` of each book that was requested. */
    loadedFiles: new Set<string>(),
    async loadQuestions(locale: Locale, bookCode: BookCode): Promise<Question[]> {
      questionBank.loadedFiles.add(`${locale}/${bookCode}`);
      return readQuestionFile(locale, bookCode).filter(
        (question) => !questionBank.omittedChapters.includes(question.chapter)
      );
    },
  };
  return questionBank;
}

import type { Question } from '@/lib/quiz/question';
import type { BookCode } from '@/lib/reading/books';
import type { Locale } from '@/lib/settings/locale';

export interface QuestionBank {
  /** Empty for a book that has no questions in `locale`. */
  loadQuestions(locale: Locale, bookCode: BookCode): Promise<Question[]>;
}

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { Question } from '@/lib/quiz/question';
import { ALL_CHAPTERS, BOOK_CODES, type BookCode, isValidChapter } from '@/lib/reading/books';
import { LOCALES, type Locale } from '@/lib/settings/locale';

const BANK_DIRECTORY = path.join(__dirname, '../../assets/data/questions');
const TOTAL_QUESTION_COUNT = 4685;
/** Chapters with fewer than 10 verses, which have three questions instead of four. */
const SHORT_CHAPTER_COUNT = 71;
const MAX_LENGTH_STRATEGY_SCORE = 0.35;

const textSchema = z.string().regex(/^\S(.*\S)?$/);
const questionSchema = z.strictObject({
  id: z.string().regex(/^[1-3A-Z]{3}-\d{3}-[1-4]$/),
  chapter: z.int().positive(),
  verse: z.int().positive(),
  text: textSchema,
  options: z.array(textSchema).length(4),
  correctIndex: z.int().min(0).max(3),
  version: z.int().positive(),
}) satisfies z.ZodType<Question>;
const bookSchema = z.array(questionSchema);

interface BankQuestion extends Question {
  bookCode: BookCode;
}

function readBookFile(locale: Locale, bookCode: BookCode): unknown {
  return JSON.parse(readFileSync(path.join(BANK_DIRECTORY, locale, `${bookCode}.json`), 'utf8'));
}

function loadQuestions(locale: Locale): BankQuestion[] {
  return BOOK_CODES.flatMap((bookCode) =>
    bookSchema.parse(readBookFile(locale, bookCode)).map((question) => ({ ...question, bookCode }))
  );
}

/** `GEN-001`: a question id without its sequence number. */
function formatChapterId({ bookCode, chapter }: { bookCode: BookCode; chapter: number }): string {
  return `${bookCode}-${String(chapter).padStart(3, '0')}`;
}

function countQuestionsByChapter(locale: Locale): Map<string, number> {
  const counts = new Map<string, number>();
  for (const chapterId of loadQuestions(locale).map(formatChapterId)) {
    counts.set(chapterId, (counts.get(chapterId) ?? 0) + 1);
  }
  return counts;
}

function findDuplicates(values: readonly string[]): string[] {
  const sortedValues = [...values].sort();
  return sortedValues.filter((value, index) => value === sortedValues[index - 1]);
}

/** The expected score, 0 to 1, of picking at random among the options with the selected length. */
function scoreLengthStrategy(
  questions: readonly Question[],
  selectLength: (...lengths: number[]) => number
): number {
  const scores = questions.map(({ options, correctIndex }) => {
    const lengths = options.map((option) => option.length);
    const selectedLength = selectLength(...lengths);
    const tieCount = lengths.filter((length) => length === selectedLength).length;
    return lengths[correctIndex] === selectedLength ? 1 / tieCount : 0;
  });
  return scores.reduce((sum, score) => sum + score, 0) / questions.length;
}

describe.each(LOCALES)('the %s question bank', (locale) => {
  test('has one file for each book and no other file', () => {
    const fileNames = readdirSync(path.join(BANK_DIRECTORY, locale));

    expect(fileNames.sort()).toEqual(BOOK_CODES.map((bookCode) => `${bookCode}.json`).sort());
  });

  test('matches the schema in every file', () => {
    const errors = BOOK_CODES.flatMap((bookCode) => {
      const result = bookSchema.safeParse(readBookFile(locale, bookCode));
      return result.success ? [] : [`${bookCode}.json: ${z.prettifyError(result.error)}`];
    });

    expect(errors).toEqual([]);
  });

  test('has 4,685 questions', () => {
    expect(loadQuestions(locale).length).toBe(TOTAL_QUESTION_COUNT);
  });

  test('has three or four questions for every chapter', () => {
    const counts = countQuestionsByChapter(locale);

    const invalidChapterIds = ALL_CHAPTERS.map(formatChapterId).filter(
      (chapterId) => ![3, 4].includes(counts.get(chapterId) ?? 0)
    );

    expect(invalidChapterIds).toEqual([]);
  });

  test('has 71 chapters with three questions', () => {
    const counts = [...countQuestionsByChapter(locale).values()];

    expect(counts.filter((count) => count === 3).length).toBe(SHORT_CHAPTER_COUNT);
  });

  test('cites only chapters that exist in their book', () => {
    expect(loadQuestions(locale).filter((question) => !isValidChapter(question))).toEqual([]);
  });

  test('starts each id with the book and chapter of its question', () => {
    const invalidQuestions = loadQuestions(locale).filter(
      (question) => !question.id.startsWith(formatChapterId(question))
    );

    expect(invalidQuestions).toEqual([]);
  });

  test('uses each id once', () => {
    expect(findDuplicates(loadQuestions(locale).map(({ id }) => id))).toEqual([]);
  });

  test('gives each question four distinct options', () => {
    const invalidQuestions = loadQuestions(locale).filter(
      ({ options }) => new Set(options.map((option) => option.toLowerCase())).size !== 4
    );

    expect(invalidQuestions).toEqual([]);
  });

  test('repeats no question within a chapter', () => {
    const chapterTexts = loadQuestions(locale).map(
      (question) => `${formatChapterId(question)} ${question.text.toLowerCase()}`
    );

    expect(findDuplicates(chapterTexts)).toEqual([]);
  });

  test('scores at most 35% for always picking the longest option', () => {
    const score = scoreLengthStrategy(loadQuestions(locale), Math.max);

    expect(score).toBeLessThanOrEqual(MAX_LENGTH_STRATEGY_SCORE);
  });

  test('scores at most 35% for always picking the shortest option', () => {
    const score = scoreLengthStrategy(loadQuestions(locale), Math.min);

    expect(score).toBeLessThanOrEqual(MAX_LENGTH_STRATEGY_SCORE);
  });
});

describe.each(LOCALES.filter((locale) => locale !== 'en'))('the %s translation', (locale) => {
  test('has the same ids as English, in the same order', () => {
    const listIds = (questions: Question[]) => questions.map(({ id }) => id);

    expect(listIds(loadQuestions(locale))).toEqual(listIds(loadQuestions('en')));
  });

  test.each(['correctIndex', 'verse', 'version'] as const)(
    'has the same %s as English for each id',
    (field) => {
      const listValues = (questions: Question[]) =>
        questions.map((question) => `${question.id}: ${question[field]}`);

      expect(listValues(loadQuestions(locale))).toEqual(listValues(loadQuestions('en')));
    }
  );
});

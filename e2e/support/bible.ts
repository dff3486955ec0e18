import type { Locator } from '@playwright/test';
import { type BookCode, formatChapter, getBookName } from '@/lib/reading/books';
import { readQuestionFile } from '@/test/fakes/question-bank';
import { matchPrefix, type Preview } from './preview';

const LONG_PRESS_MS = 800;

export const openBibleTab = ({ t, tapControl }: Preview) => tapControl(t('common.tabs.bible'));

export async function openBook(preview: Preview, bookCode: BookCode) {
  await openBibleTab(preview);
  const label = getBookName(bookCode, preview.locale);
  await preview.tapControl(matchPrefix(preview.t('common.labelledValue', { label, value: '' })));
}

/** A chapter's checkbox or tile, whatever states its name lists. */
export function getChapter(preview: Preview, bookCode: BookCode, chapter: number): Locator {
  const name = formatChapter({ bookCode, chapter }, preview.locale);
  return preview.getControl(new RegExp(`${matchPrefix(name).source}(,|$)`));
}

export function longPress(control: Locator): Promise<void> {
  return control.click({ delay: LONG_PRESS_MS });
}

export async function openChapterSheet(preview: Preview, bookCode: BookCode, chapter: number) {
  await openBook(preview, bookCode);
  await preview.tapControl(preview.t('reading.book.tapMode.open'));
  await getChapter(preview, bookCode, chapter).click();
}

export async function openReader(preview: Preview, bookCode: BookCode, chapter: number) {
  await openChapterSheet(preview, bookCode, chapter);
  await preview.tapControl(matchPrefix(preview.t('reading.chapter.readInApp')));
}

export async function openPlanSetup(preview: Preview) {
  await openBibleTab(preview);
  await preview.tapControl(preview.t('reading.plan.title'));
}

export async function openBookOrder(preview: Preview) {
  const { t, tapControl } = preview;
  await openPlanSetup(preview);
  await tapControl(matchPrefix(t('reading.plan.name.custom')));
  await tapControl(matchPrefix(t('reading.order.title')));
  await preview
    .getControl(
      t('reading.order.position', { name: getBookName('REV', preview.locale), position: 66 })
    )
    .waitFor();
}

/** Looks the visible question up in the question file of `bookCode`. */
export async function answerQuestion(preview: Preview, bookCode: BookCode, isCorrect: boolean) {
  const { page, t, locale, tapControl } = preview;
  await page.getByRole('radiogroup', { name: t('quiz.answers') }).waitFor();
  const headings = await page.getByRole('heading').allTextContents();
  const question = readQuestionFile(locale, bookCode).find(({ text }) => headings.includes(text));
  const answer = question?.options.find(
    (_, index) => (index === question.correctIndex) === isCorrect
  );
  if (!answer) throw new Error(`none of the headings [${headings}] is a question on ${bookCode}`);
  await tapControl(answer);
}

/** Answers a round of four questions and opens its result. */
export async function playRound(preview: Preview, bookCode: BookCode, score: number) {
  for (let index = 0; index < 4; index += 1) {
    await answerQuestion(preview, bookCode, index < score);
    await preview.tapControl(preview.t(index < 3 ? 'quiz.nextQuestion' : 'quiz.showResult'));
  }
}

import { fireEvent, screen } from '@testing-library/react-native';
import type { Question } from '@/lib/quiz/question';
import type { BookCode, ChapterReference } from '@/lib/reading/books';
import type { PlanChoices } from '@/lib/reading/plan';
import type { Locale } from '@/lib/settings/locale';
import { getI18n } from '@/locales/i18n';
import type { FakeDevice } from '@/test/fakes/device';
import { readQuestionFile } from '@/test/fakes/question-bank';
import { findControl, flushUpdates, launchApp, tapControl } from './app-driver';
import { seedPlan, seedReads } from './bible-seed';
import { createOnboardedDevice, type OnboardedOptions } from './seed';

interface ReaderOptions extends OnboardedOptions {
  /** Saved now. `{}` is a continuous one-year plan. */
  plan?: Partial<PlanChoices>;
  /** Marked after the plan was saved. */
  reads?: readonly ChapterReference[];
}

export async function createReaderDevice({ plan, reads = [], ...options }: ReaderOptions = {}) {
  const device = await createOnboardedDevice(options);
  if (plan) await seedPlan(device, plan);
  await seedReads(device, reads);
  return device;
}

export async function launchBibleTab(
  device: FakeDevice,
  locale: Locale = 'en'
): Promise<FakeDevice> {
  await launchApp(device);
  await tapControl(getI18n(locale).t('common.tabs.bible'));
  return device;
}

export async function openBibleTab(options?: ReaderOptions): Promise<FakeDevice> {
  return launchBibleTab(await createReaderDevice(options), options?.settings?.locale ?? 'en');
}

export async function longPressControl(name: string | RegExp): Promise<void> {
  await fireEvent(await findControl(name), 'longPress');
  await flushUpdates();
}

export async function performAccessibilityAction(name: string | RegExp, actionName: string) {
  await fireEvent(await findControl(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

/** The entry of the question file that is on screen. */
export function getVisibleQuestion(bookCode: BookCode, locale: Locale = 'en'): Question {
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  const question = readQuestionFile(locale, bookCode).find(({ text }) => headings.includes(text));
  if (!question) throw new Error(`none of the headings [${headings}] is a question on ${bookCode}`);
  return question;
}

export function findOption(bookCode: BookCode, isCorrect: boolean, locale: Locale = 'en') {
  const { options, correctIndex } = getVisibleQuestion(bookCode, locale);
  const name = options.find((_, index) => (index === correctIndex) === isCorrect);
  return screen.findByRole('radio', { name });
}

export async function answerQuestion(
  bookCode: BookCode,
  isCorrect: boolean,
  locale: Locale = 'en'
) {
  await fireEvent.press(await findOption(bookCode, isCorrect, locale));
  await flushUpdates();
}

/** Answers all but the last of four questions correctly, and shows the last. */
export async function reachLastQuestion(bookCode: BookCode, locale: Locale = 'en') {
  for (let index = 0; index < 3; index += 1) {
    await answerQuestion(bookCode, true, locale);
    await tapControl(getI18n(locale).t('quiz.nextQuestion'));
  }
}

/** Answers three of four questions correctly and opens the result. */
export async function playRound(bookCode: BookCode, locale: Locale = 'en') {
  await reachLastQuestion(bookCode, locale);
  await answerQuestion(bookCode, false, locale);
  await tapControl(getI18n(locale).t('quiz.showResult'));
}

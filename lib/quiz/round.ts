import type { Question } from './question';

export const QUESTIONS_PER_ROUND = 4;

/** Returns a number in [0, 1), as `Math.random` does. */
type RandomSource = () => number;

function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const remainingItems = [...items];
  return items.flatMap(() =>
    remainingItems.splice(Math.floor(random() * remainingItems.length), 1)
  );
}

function shuffleOptions(question: Question, random: RandomSource): Question {
  const entries = shuffleItems([...question.options.entries()], random);
  return {
    ...question,
    options: entries.map(([, option]) => option),
    correctIndex: entries.findIndex(([index]) => index === question.correctIndex),
  };
}

/**
 * Up to four random questions on `chapter`, in verse order, each with shuffled options and the
 * matching `correctIndex`. Empty when `bookQuestions` has none for `chapter`.
 */
export function buildRound(
  bookQuestions: readonly Question[],
  chapter: number,
  random: RandomSource
): Question[] {
  const chapterQuestions = bookQuestions.filter((question) => question.chapter === chapter);
  return shuffleItems(chapterQuestions, random)
    .slice(0, QUESTIONS_PER_ROUND)
    .sort((first, second) => first.verse - second.verse)
    .map((question) => shuffleOptions(question, random));
}

/** `selectedIndexes[n]` is the option that was selected for `round[n]`. */
export function countCorrectAnswers(
  round: readonly Question[],
  selectedIndexes: readonly number[]
): number {
  return round.filter((question, index) => question.correctIndex === selectedIndexes[index]).length;
}

import type { Question } from '@/lib/quiz/question';
import { buildRound, countCorrectAnswers } from '@/lib/quiz/round';

const selectFirst = () => 0;
const selectLast = () => 0.999;

function createQuestions(...verses: number[]): Question[] {
  return verses.map((verse) => ({
    id: `GEN-001-${verse}`,
    chapter: 1,
    verse,
    text: 'Which option?',
    options: ['A', 'B', 'C', 'D'],
    correctIndex: 1,
    version: 1,
  }));
}

test('a round has four random questions in verse order', () => {
  const round = buildRound(createQuestions(1, 2, 3, 4, 5), 1, selectLast);
  expect(round.map((question) => question.verse)).toEqual([2, 3, 4, 5]);
});

test('a chapter with three questions has a round of three', () => {
  expect(buildRound(createQuestions(1, 2, 3), 1, selectFirst)).toHaveLength(3);
});

test('a chapter without questions has an empty round', () => {
  expect(buildRound(createQuestions(1, 2, 3), 2, selectFirst)).toEqual([]);
});

test('the random source orders the options', () => {
  expect(buildRound(createQuestions(1), 1, selectLast)[0]?.options).toEqual(['D', 'C', 'B', 'A']);
});

test.each([0, 0.3, 0.6, 0.999])(
  'the correct index follows its option at random value %d',
  (value) => {
    const [question] = buildRound(createQuestions(1), 1, () => value);
    expect(question?.options[question.correctIndex]).toBe('B');
  }
);

test('the score counts the selections that match', () => {
  expect(countCorrectAnswers(createQuestions(1, 2, 3, 4), [1, 0, 1, 1])).toBe(3);
});

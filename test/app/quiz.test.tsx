import { act, screen } from '@testing-library/react-native';
import { saveSettings } from '@/services/settings/settings-service';
import type { FakeDevice } from '@/test/fakes/device';
import { findControl, flushUpdates, queryControl, tapControl } from '@/test/support/app-driver';
import {
  answerQuestion,
  createReaderDevice,
  findOption,
  getVisibleQuestion,
  launchBibleTab,
  longPressControl,
  openBibleTab,
  performAccessibilityAction,
  playRound,
  reachLastQuestion,
} from '@/test/support/bible-driver';
import { readAchievements, seedRound, toChapters } from '@/test/support/bible-seed';

const GENESIS_1 = /^Genesis 1(,|$)/;
const TODAYS_CHAPTERS = toChapters('GEN', 1, 2, 3, 4);

/** Genesis 1 is read, and the rest of today's chapters are not. */
const openStartedPlan = () => openBibleTab({ plan: {}, reads: toChapters('GEN', 1) });

async function openQuiz() {
  const device = await openStartedPlan();
  await longPressControl(GENESIS_1);
  return device;
}

async function readTotalPoints(device: FakeDevice): Promise<number> {
  return (await readAchievements(device)).totalPoints;
}

test('acceptance 8: 3 of 4 correct answers add 30 points, and a replay adds none', async () => {
  await openQuiz();
  await playRound('GEN');
  expect(screen.getByText('+30 points')).toBeOnTheScreen();
  await tapControl('Done');

  await longPressControl(GENESIS_1);
  await playRound('GEN');
  expect(screen.getByText('Replay – no points')).toBeOnTheScreen();
  await tapControl('Done');
  await tapControl('Achievements');
  expect(screen.getByLabelText('Points: 30')).toBeOnTheScreen();
});

test('acceptance 9: a long press on an unread chapter shows a hint and starts no quiz', async () => {
  await openStartedPlan();
  await longPressControl('Genesis 2');
  expect(screen.getByText('Read Genesis 2 first to unlock its quiz.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Question 1/)).toBeNull();
});

describe('a quiz starts', () => {
  test('from a long press in the chapter grid', async () => {
    await openBibleTab({ reads: toChapters('RUT', 2) });
    await tapControl(/^Ruth:/);
    await longPressControl('Ruth 2');
    expect(getVisibleQuestion('RUT').chapter).toBe(2);
  });

  test('from the chapter’s sheet', async () => {
    await openStartedPlan();
    await tapControl('Open Genesis 1');
    await tapControl('Take the quiz');
    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });

  test('from a screen reader action', async () => {
    await openStartedPlan();
    await performAccessibilityAction(GENESIS_1, 'quiz');
    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });
});

describe('a round', () => {
  test('loads only its own book, and not before it starts', async () => {
    const { questionBank } = await openStartedPlan();
    expect([...questionBank.loadedFiles]).toEqual([]);
    await longPressControl(GENESIS_1);
    expect([...questionBank.loadedFiles]).toEqual(['en/GEN']);
  });

  test('shows the right answer after a wrong one', async () => {
    await openQuiz();
    const { options, correctIndex } = getVisibleQuestion('GEN');
    await answerQuestion('GEN', false);
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(await findControl(`${options[correctIndex]}, right answer`)).toBeOnTheScreen();
  });

  test('opens the verse in the Reader and returns to the same question', async () => {
    await openQuiz();
    const { id, verse } = getVisibleQuestion('GEN');
    await answerQuestion('GEN', true);
    await tapControl(`Genesis 1:${verse}`);
    expect(screen.getByLabelText(`Genesis 1:${verse}`)).toHaveTextContent(`[en GEN 1:${verse}]`, {
      exact: false,
    });
    await tapControl('Back');
    expect(getVisibleQuestion('GEN').id).toBe(id);
    expect(screen.getByText('That’s right')).toBeOnTheScreen();
  });

  test('cites the French verse number in French', async () => {
    await openBibleTab({ settings: { locale: 'fr' }, reads: toChapters('PSA', 3) });
    await tapControl(/^Psaumes/);
    await longPressControl('Psaume 3');
    const { verse } = getVisibleQuestion('PSA', 'fr');
    await answerQuestion('PSA', true, 'fr');
    expect(await findControl(`Psaume 3:${verse + 1}`)).toBeOnTheScreen();
  });

  test('asks before it is left midway, and then stores nothing', async () => {
    const device = await openQuiz();
    await answerQuestion('GEN', true);
    await tapControl('Close');
    await tapControl('Leave quiz');
    expect(await findControl(GENESIS_1)).toBeOnTheScreen();
    expect((await readAchievements(device)).quizzedChapterCount).toBe(0);
  });

  test('shows a new badge with its result', async () => {
    await openQuiz();
    await playRound('GEN');
    expect(screen.getByText('First quiz')).toBeOnTheScreen();
  });

  test('keeps its answers when the save fails, and saves them on the next try', async () => {
    const device = await openQuiz();
    device.connection.shouldFail = (statement) => statement.includes('INSERT INTO quizAttempts');
    await playRound('GEN');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    device.connection.shouldFail = () => false;
    await tapControl('See result');
    expect(screen.getByText('+30 points')).toBeOnTheScreen();
  });

  test('on a chapter without questions says so', async () => {
    const { questionBank } = await openStartedPlan();
    questionBank.omittedChapters = [1];
    await longPressControl(GENESIS_1);
    expect(screen.getByText('No questions yet')).toBeOnTheScreen();
  });
});

describe('points are awarded once', () => {
  test('when the last answer is tapped twice before the screen updates', async () => {
    const device = await openQuiz();
    await reachLastQuestion('GEN');
    const { onClick } = (await findOption('GEN', true)).props;
    const event = { nativeEvent: {} };
    await act(() => {
      onClick(event);
      onClick(event);
    });
    await flushUpdates();
    await tapControl('See result');
    expect(screen.getByText('+40 points')).toBeOnTheScreen();
    expect(screen.getByText('First quiz')).toBeOnTheScreen();
    expect(await readTotalPoints(device)).toBe(40);
  });

  test('when the chapter is unticked and ticked again', async () => {
    const device = await openQuiz();
    await playRound('GEN');
    await tapControl('Done');
    await tapControl(GENESIS_1);
    await tapControl(GENESIS_1);
    await longPressControl(GENESIS_1);
    await playRound('GEN');
    expect(await readTotalPoints(device)).toBe(30);
  });

  test('when the language changes', async () => {
    const device = await openQuiz();
    await playRound('GEN');
    await tapControl('Done');
    await act(() => saveSettings(device, { locale: 'de' }));
    await longPressControl(/^1\. Mose 1,/);
    await playRound('GEN', 'de');
    expect(await readTotalPoints(device)).toBe(30);
  });

  test('when the app is killed before the result is shown', async () => {
    const device = await openQuiz();
    await reachLastQuestion('GEN');
    await answerQuestion('GEN', true);
    await launchBibleTab(device);
    await longPressControl(GENESIS_1);
    await playRound('GEN');
    expect(await readTotalPoints(device)).toBe(40);
  });

  test('when the app is killed in the middle of a round', async () => {
    const device = await openQuiz();
    await reachLastQuestion('GEN');
    await launchBibleTab(device);
    await longPressControl(GENESIS_1);
    await playRound('GEN');
    expect(await readTotalPoints(device)).toBe(30);
  });
});

describe('the daily quiz', () => {
  test('is offered once all of today’s chapters are ticked', async () => {
    await openBibleTab({ plan: {}, reads: toChapters('GEN', 1, 2, 3) });
    expect(queryControl(/daily quiz/)).toBeNull();
    await tapControl('Genesis 4');
    expect(await findControl('Start the daily quiz')).toBeOnTheScreen();
  });

  test('is not offered in free mode', async () => {
    await openBibleTab({ plan: { type: 'free' }, reads: TODAYS_CHAPTERS });
    expect(queryControl(/daily quiz/)).toBeNull();
  });

  test('skips a chapter without questions', async () => {
    const device = await createReaderDevice({ plan: {}, reads: TODAYS_CHAPTERS });
    device.questionBank.omittedChapters = [2];
    await launchBibleTab(device);
    await tapControl('Start the daily quiz');
    await playRound('GEN');
    await tapControl('Continue with Genesis 3');
    expect(getVisibleQuestion('GEN').chapter).toBe(3);
  });

  test('resumes with the next chapter after a stop', async () => {
    await openBibleTab({ plan: {}, reads: TODAYS_CHAPTERS });
    await tapControl('Start the daily quiz');
    await playRound('GEN');
    await tapControl('Stop for now');
    await tapControl('Continue the daily quiz');
    expect(getVisibleQuestion('GEN').chapter).toBe(2);
  });

  test('is finished once each chapter has had its round', async () => {
    const device = await createReaderDevice({ plan: {}, reads: TODAYS_CHAPTERS });
    for (const { chapter } of TODAYS_CHAPTERS) await seedRound(device, 'GEN', chapter);
    await launchBibleTab(device);
    expect(screen.getByText('You have finished today’s quiz.')).toBeOnTheScreen();
  });
});

test('Achievements shows earned badges with their date and locked ones with their progress', async () => {
  const device = await createReaderDevice();
  await seedRound(device, 'GEN', 1, 3);
  await launchBibleTab(device);
  await tapControl('Achievements');
  expect(await findControl('Earned: First quiz, 14 Jan 2027')).toBeOnTheScreen();
  expect(await findControl('Locked: 100 points, 30 of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chapters quizzed: 1')).toBeOnTheScreen();
});

import type { Preview } from '@/e2e/support/preview';
import type { Scene } from '@/e2e/support/scene';

async function runTimer(
  { t, tapControl, getControl, setElapsedMinutes }: Preview,
  minutes: number
) {
  await tapControl(t('timer.title'));
  await tapControl(t('timer.start'));
  await getControl(t('timer.stop')).waitFor();
  await setElapsedMinutes(minutes);
}

function createTimerScene(name: string, minutes: number, lastAction?: 'pause' | 'stop'): Scene {
  return {
    name,
    sample: 'pioneer',
    async prepare(preview) {
      await runTimer(preview, minutes);
      if (lastAction) await preview.tapControl(preview.t(`timer.${lastAction}`));
    },
  };
}

export const TIMER_SCENES: Scene[] = [
  {
    name: 'timer-idle',
    sample: 'pioneer',
    prepare: ({ t, tapControl }) => tapControl(t('timer.title')),
  },
  createTimerScene('timer-running', 42.3),
  createTimerScene('timer-paused', 13 * 60 + 20, 'pause'),
  createTimerScene('timer-result', 42.3, 'stop'),
  createTimerScene('timer-result-zero', 3, 'stop'),
  createTimerScene('timer-result-capped', 30 * 60, 'stop'),
  {
    name: 'timer-bar',
    sample: 'pioneer',
    async prepare(preview) {
      await runTimer(preview, 42.3);
      await preview.tapControl(preview.t('common.close'));
    },
  },
  {
    name: 'timer-review',
    sample: 'pioneer',
    async prepare(preview) {
      const { page, t, tapControl, getControl } = preview;
      await runTimer(preview, 95);
      await tapControl(t('timer.stop'));
      await getControl(t('common.save')).waitFor();
      await page.reload();
      await getControl(t('common.done')).waitFor();
    },
  },
];

import type { CommandSource, SessionCommand } from '@/lib/timer/timer-command';
import { applyTimerCommand, issueTimerCommand } from '@/services/timer/timer-command-service';
import { getOpenSession } from '@/services/timer/timer-repository';
import {
  commitTimerResult,
  discardTimerSession,
  recoverTimerResult,
} from '@/services/timer/timer-result-service';
import { createFakeDevice, type FakeDeviceOptions } from '@/test/fakes/device';
import { readDayMinutes, seedDay } from '@/test/support/seed';

const TODAY = '2027-01-14';

async function startTimer(options?: FakeDeviceOptions) {
  const device = await createFakeDevice(options);
  await issueTimerCommand(device, { type: 'start' });
  const readSession = () => device.database.read(getOpenSession);
  const sessionId = (await readSession())?.id ?? '';
  function issueCommandAfter(
    minutes: number,
    type: SessionCommand['type'],
    source?: CommandSource
  ) {
    device.clock.advanceMinutes(minutes);
    return issueTimerCommand(device, { type, sessionId }, source);
  }
  return { device, sessionId, readSession, issueCommandAfter };
}

test('adds a session that passes midnight to the day on which it started', async () => {
  const { device, issueCommandAfter } = await startTimer({ now: '2027-08-31T23:30' });
  await issueCommandAfter(60, 'stop', 'external');
  expect(await readDayMinutes(device, '2027-08-31')).toBe(60);
});

test('counts a session at 23:30 on 29 February in Los Angeles for February', async () => {
  setTimeZone('America/Los_Angeles');
  const { readSession } = await startTimer({ now: '2024-02-29T23:30' });
  expect((await readSession())?.targetDate).toBe('2024-02-29');
});

test('adds nothing when stopped in the app until the result is committed', async () => {
  const { device, issueCommandAfter } = await startTimer();
  await issueCommandAfter(60, 'stop');
  expect(await readDayMinutes(device, TODAY)).toBe(0);
});

test('adds a result once however often it is committed', async () => {
  const { device, issueCommandAfter } = await startTimer();
  await issueCommandAfter(60, 'stop');
  await Promise.all([commitTimerResult(device, {}), commitTimerResult(device, {})]);
  await recoverTimerResult(device);
  expect(await readDayMinutes(device, TODAY)).toBe(60);
});

test('commits an open result when another session starts', async () => {
  const { device, issueCommandAfter } = await startTimer();
  await issueCommandAfter(60, 'stop');
  await issueTimerCommand(device, { type: 'start' });
  expect(await readDayMinutes(device, TODAY)).toBe(60);
});

test('ignores Start while a session is running', async () => {
  const { device, sessionId, readSession } = await startTimer();
  await issueTimerCommand(device, { type: 'start' });
  expect((await readSession())?.id).toBe(sessionId);
});

test('ignores a command for another session', async () => {
  const { device, readSession } = await startTimer();
  await issueTimerCommand(device, { type: 'stop', sessionId: 'another' });
  expect((await readSession())?.state).toBe('running');
});

test('ignores Resume while running, so that no time is lost', async () => {
  const { issueCommandAfter, readSession } = await startTimer();
  await issueCommandAfter(30, 'resume');
  await issueCommandAfter(30, 'stop');
  expect((await readSession())?.roundedMinutes).toBe(60);
});

test('ignores a command that is delivered a second time', async () => {
  const { device, sessionId, issueCommandAfter, readSession } = await startTimer();
  const issuedAt = device.clock.getNow().toISOString();
  const pause = { id: 'pause-1', type: 'pause', sessionId, issuedAt } as const;
  await applyTimerCommand(device, pause, 'external');
  await issueCommandAfter(5, 'resume');
  await applyTimerCommand(device, pause, 'external');
  expect((await readSession())?.state).toBe('running');
});

test('counts a negative span as zero when the clock is set back', async () => {
  const { issueCommandAfter, readSession } = await startTimer();
  await issueCommandAfter(-90, 'pause');
  expect((await readSession())?.accumulatedMs).toBe(0);
});

test('takes back only what a capped session added when it is discarded', async () => {
  const { device, sessionId, issueCommandAfter } = await startTimer();
  await seedDay(device, TODAY, { minutes: 1410 });
  await issueCommandAfter(60, 'stop', 'external');
  await discardTimerSession(device, sessionId);
  expect(await readDayMinutes(device, TODAY)).toBe(1410);
});

import * as fc from 'fast-check';
import { issueTimerCommand } from '@/services/timer/timer-command-service';
import { getOpenSession } from '@/services/timer/timer-repository';
import { commitTimerResult } from '@/services/timer/timer-result-service';
import { createIosDevice } from '@/test/support/ios-widgets';
import { ACTION_TYPES, createTimerModel, readMinutesByDate } from '@/test/support/timer-model';

const stepArbitrary = fc.record({
  delayMinutes: fc.integer({ min: 0, max: 400 }),
  type: fc.constantFrom(...ACTION_TYPES),
  source: fc.constantFrom('widget', 'widget', 'widget', 'app'),
  restart: fc.constantFrom('none', 'none', 'clean', 'crashInImport', 'crashBeforeAcknowledgement'),
  crashStatementIndex: fc.nat(40),
});

test('no sequence of iOS commands, restarts and crashes loses or doubles a minute', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const device = await createIosDevice({ settings: { roundingMinutes: 1 } });
    const { bridge, connection } = device;
    const model = createTimerModel(device);

    for (const { delayMinutes, type, source, restart, crashStatementIndex } of steps) {
      model.advanceMinutes(delayMinutes);
      model.applyAction(type);
      if (source === 'widget') {
        bridge.pressButton(type);
      } else {
        await device.syncAfterRestart();
        const sessionId = (await device.database.read(getOpenSession))?.id ?? '';
        await issueTimerCommand(device, { type, sessionId });
        await commitTimerResult(device, {});
        await device.syncAfterRestart();
      }

      if (restart === 'none') continue;
      let statementIndex = 0;
      connection.shouldFail = () =>
        restart === 'crashInImport' && statementIndex++ === crashStatementIndex;
      bridge.failingCall = restart === 'crashBeforeAcknowledgement' ? 'publish' : null;
      await device.syncAfterRestart().catch(() => undefined);
      connection.shouldFail = () => false;
      bridge.failingCall = null;
    }

    await device.syncAfterRestart();
    expect(await readMinutesByDate(device)).toEqual(model.minutesByDate);
  });
  await fc.assert(property, { seed: 20270114, numRuns: 200 });
});

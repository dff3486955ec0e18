import type { TimerCommand } from '@/lib/timer/timer-command';
import { parseQueuedCommands } from '@/lib/widgets/queued-command';
import { createWidgetSnapshot } from '@/lib/widgets/widget-snapshot';
import type { SqlConnection } from '@/services/database/sql-connection';
import { LONG_RUN_NOTICE_ID } from '@/services/notifications/notification-service';
import type { ServiceContext } from '@/services/service-context';
import type { DevicePreferences } from '@/services/system/system-services';
import { coalesceCalls } from '@/services/task-queue';
import { applyTimerCommand } from '@/services/timer/timer-command-service';
import type { TimerWidgets } from './timer-widgets';
import type { WidgetBridge } from './widget-bridge';
import { loadWidgetState } from './widget-state-service';

async function isCommandApplied(sql: SqlConnection, commandId: string): Promise<boolean> {
  const rows = await sql.getRows('SELECT id FROM appliedTimerCommands WHERE id = ?', [commandId]);
  return rows.length > 0;
}

async function importCommands(context: ServiceContext, commands: readonly TimerCommand[]) {
  for (const command of commands) {
    // Every write triggers a sync. Without this check, a failing acknowledgement would loop.
    if (await context.database.read((sql) => isCommandApplied(sql, command.id))) continue;
    await applyTimerCommand(context, command, 'external');
  }
}

/** The iOS widgets. A command is acknowledged only after its transaction has committed. */
export function createBridgedWidgets(
  bridge: WidgetBridge,
  getDevicePreferences: () => DevicePreferences
): TimerWidgets {
  return {
    subscribeToCommands: bridge.subscribeToCommands,
    syncWidgets: coalesceCalls(async (context: ServiceContext) => {
      const commands = parseQueuedCommands(await bridge.readPendingCommands());
      await importCommands(context, commands);
      const state = await loadWidgetState(context, getDevicePreferences());
      await bridge.publishSnapshot(
        JSON.stringify(createWidgetSnapshot(state, LONG_RUN_NOTICE_ID)),
        commands.map((command) => command.id)
      );
    }),
  };
}

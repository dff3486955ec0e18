import type { AppContext } from '@/services/app-services';
import type { ServiceContext } from '@/services/service-context';

export type BackupContext = ServiceContext & Pick<AppContext, 'timerWidgets'>;

/** Applies the widgets' queued commands. A failure leaves it queued. */
export function applyWidgetCommands(context: BackupContext): Promise<void> {
  return context.timerWidgets.syncWidgets(context).catch(() => undefined);
}

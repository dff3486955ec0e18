import type { AppServices } from '@/services/app-services';
import type { TimerWidgets } from '@/services/widgets/timer-widgets';

/** Connects the platform's widgets. Called once, by the entry point, before the app renders. */
export function registerWidgets(services: Omit<AppServices, 'timerWidgets'>): TimerWidgets;

import { AppRegistry } from 'react-native';
import notifee, { EventType, type Notification } from 'react-native-notify-kit';
import type { FakeDevice } from '@/test/fakes/device';
import { registerWidgets } from '@/widgets/register-widgets.android';
import { createOnboardedDevice, type OnboardedOptions } from './seed';

type WidgetName = 'SmallTimerWidget' | 'MediumTimerWidget';

/** A view as the library's tree builder hands it to the native side. */
export interface WidgetNode {
  type: string;
  props: Record<string, unknown>;
  children?: WidgetNode[];
}

type Drawing = Record<'light' | 'dark', WidgetNode>;

const mockLauncher = {
  size: { width: 0, height: 0 },
  drawings: new Map<WidgetName, Drawing>(),
};

// Only the native modules are replaced: the task wrapper and the tree builder are the library's.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName: string) => [{ widgetName, ...mockLauncher.size }],
    drawWidgetById: (drawing: Drawing, name: WidgetName) =>
      mockLauncher.drawings.set(name, drawing),
  },
}));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

export function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...(node.children ?? []).flatMap(listNodes)];
}

function getWidget(name: WidgetName, scheme: keyof Drawing = 'light'): WidgetNode {
  const drawing = mockLauncher.drawings.get(name);
  if (!drawing) throw new Error(`widget ${name} has not been drawn`);
  return drawing[scheme];
}

function listButtons(name: WidgetName = 'SmallTimerWidget'): WidgetNode[] {
  return listNodes(getWidget(name)).filter(({ props }) => props.clickAction === 'TIMER_ACTION');
}

/** Registers the handlers anew, as Android's start of a killed app does, and runs one task. */
async function runWidgetTask(device: FakeDevice, widgetAction: string, clickData?: unknown) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  registerWidgets(device);
  const getTask = registerTask.mock.lastCall?.[1];
  await getTask?.()({ widgetAction, clickActionData: JSON.stringify(clickData) });
}

function createNotificationShade(device: FakeDevice) {
  const shade = {
    notification: null as Notification | null,
    async pressAction(title: string) {
      const notification = shade.notification ?? undefined;
      const action = notification?.android?.actions?.find((entry) => entry.title === title);
      if (!action) throw new Error(`the notification has no action titled ${title}`);
      jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
      registerWidgets(device);
      const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];
      const detail = { notification, pressAction: action.pressAction };
      await handleEvent?.({ type: EventType.ACTION_PRESS, detail });
    },
  };
  jest.mocked(notifee.displayNotification).mockImplementation(async (notification) => {
    if (device.notifier.permissionStatus === 'granted') shade.notification = notification;
    return notification.id ?? '';
  });
  jest.mocked(notifee.cancelNotification).mockImplementation(async () => {
    shade.notification = null;
  });
  return shade;
}

/** A device that allows notifications, with both widgets placed and the app not running. */
export async function createAndroidDevice(
  options?: OnboardedOptions,
  widgetSize = { width: 160, height: 160 }
) {
  const device = await createOnboardedDevice(options);
  device.notifier.permissionStatus = 'granted';
  mockLauncher.size = widgetSize;
  mockLauncher.drawings.clear();
  const shade = createNotificationShade(device);
  await runWidgetTask(device, 'WIDGET_ADDED');

  const launcher = {
    getWidget,
    listButtons,
    listTexts: (name: WidgetName) =>
      listNodes(getWidget(name)).flatMap(({ props }) => props.text ?? []),
    /** Android's periodic update, which also follows a reboot. */
    requestUpdate: () => runWidgetTask(device, 'WIDGET_UPDATE'),
    getButton(label: string): WidgetNode {
      const button = listButtons().find(({ props }) => props.accessibilityLabel === label);
      if (!button) throw new Error(`the widget has no button labelled ${label}`);
      return button;
    },
    pressNode: (node: WidgetNode) =>
      runWidgetTask(device, 'WIDGET_CLICK', node.props.clickActionData),
    pressButton: (label: string): Promise<void> => launcher.pressNode(launcher.getButton(label)),
  };
  return { ...device, timerWidgets: registerWidgets(device), launcher, shade };
}

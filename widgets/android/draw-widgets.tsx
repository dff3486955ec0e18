import type { JSX } from 'react';
import { requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';
import type { WidgetState } from '@/lib/widgets/widget-state';
import { THEMES } from '@/theme/tokens';
import { MediumTimerWidget } from './MediumTimerWidget';
import { SmallTimerWidget } from './SmallTimerWidget';
import { UnavailableWidget } from './UnavailableWidget';
import { createWidgetStyle, type WidgetStyle } from './widget-style';

/** The names are those of app.json. */
type WidgetName = 'SmallTimerWidget' | 'MediumTimerWidget';

/** Draws every placed widget of this name twice; the launcher shows the system's colour scheme. */
function drawWidget(widgetName: WidgetName, renderContent: (style: WidgetStyle) => JSX.Element) {
  return requestWidgetUpdate({
    widgetName,
    renderWidget: (size: WidgetInfo) => ({
      light: renderContent(createWidgetStyle(size, THEMES.light.colors)),
      dark: renderContent(createWidgetStyle(size, THEMES.dark.colors)),
    }),
  });
}

export async function drawWidgets(state: WidgetState): Promise<void> {
  await drawWidget('SmallTimerWidget', (style) => <SmallTimerWidget state={state} style={style} />);
  await drawWidget('MediumTimerWidget', (style) => (
    <MediumTimerWidget state={state} style={style} />
  ));
}

export async function drawUnavailableWidgets(message: string): Promise<void> {
  const renderContent = (style: WidgetStyle) => (
    <UnavailableWidget message={message} style={style} />
  );
  await drawWidget('SmallTimerWidget', renderContent);
  await drawWidget('MediumTimerWidget', renderContent);
}

'use no memo';

import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';
import { formatDuration } from '@/lib/dates/duration';
import { describeSession, type SessionText } from '@/lib/widgets/session-text';
import { describeMonth, type WidgetMonth } from '@/lib/widgets/widget-state';
import { spacing } from '@/theme/tokens';
import { WidgetControls } from './WidgetControls';
import { WidgetFigures } from './WidgetFigures';
import { WidgetFrame } from './WidgetFrame';
import { WidgetText } from './WidgetText';
import { drawProgressRing } from './widget-graphics';
import type { TimerWidgetProps, WidgetStyle } from './widget-style';

const MAX_RING_WIDTH_FRACTION = 0.42;
/** The ring's text has its standard size at this diameter. */
const STANDARD_RING_SIZE = 124;

function MonthRing({ month, style }: { month: WidgetMonth; style: WidgetStyle }) {
  const size = Math.min(style.contentHeight, style.contentWidth * MAX_RING_WIDTH_FRACTION);
  const box = { width: size, height: size };
  const textProps = {
    align: 'center',
    style: { ...style, textScale: Math.max(0.85, size / STANDARD_RING_SIZE) },
  } as const;
  return (
    <OverlapWidget style={box}>
      <SvgWidget svg={drawProgressRing(month.fraction, style.colors)} style={box} />
      <FlexWidget style={{ ...box, justifyContent: 'center', paddingHorizontal: size / 5 }}>
        <WidgetText text={month.title} variant="caption" {...textProps} />
        <WidgetText text={month.total} variant="heading" {...textProps} />
        <WidgetText text={month.goal} variant="caption" {...textProps} />
      </FlexWidget>
    </OverlapWidget>
  );
}

export function MediumTimerWidget({ state, style }: TimerWidgetProps) {
  const { session, todayMinutes, t } = state;
  const month = describeMonth(state.currentMonth, state);
  const { caption, headline, detail }: SessionText = session
    ? describeSession(session, state)
    : {
        caption: t('timer.loggedToday'),
        headline: formatDuration(todayMinutes),
        detail: month.status,
      };
  return (
    <WidgetFrame
      style={style}
      arrangement={{ flexDirection: 'row', alignItems: 'center', flexGap: spacing.lg }}
      accessibilityLabel={[caption, headline, detail, month.accessibilityLabel].join(', ')}
    >
      <MonthRing month={month} style={style} />
      <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
        <WidgetFigures
          caption={caption}
          headline={headline}
          isRunning={session?.state === 'running'}
          style={style}
        >
          <WidgetText text={detail} variant="caption" style={style} />
        </WidgetFigures>
        <WidgetControls state={state} style={style} />
      </FlexWidget>
    </WidgetFrame>
  );
}

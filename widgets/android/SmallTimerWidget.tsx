'use no memo';

import { FlexWidget } from 'react-native-android-widget';
import { describeSession } from '@/lib/widgets/session-text';
import { describeMonth } from '@/lib/widgets/widget-state';
import { spacing } from '@/theme/tokens';
import { WidgetControls } from './WidgetControls';
import { WidgetFigures } from './WidgetFigures';
import { WidgetFrame } from './WidgetFrame';
import { WidgetText } from './WidgetText';
import type { TimerWidgetProps, WidgetStyle } from './widget-style';

const BAR_SHAPE = { height: 6, borderRadius: 3 };

function ProgressBar({ fraction, style }: { fraction: number; style: WidgetStyle }) {
  const { colors, contentWidth } = style;
  return (
    <FlexWidget
      style={{
        ...BAR_SHAPE,
        width: contentWidth,
        marginVertical: spacing.xs,
        backgroundColor: colors.control,
      }}
    >
      <FlexWidget
        style={{ ...BAR_SHAPE, width: fraction * contentWidth, backgroundColor: colors.progress }}
      />
    </FlexWidget>
  );
}

/** The session while there is one, otherwise the month. */
export function SmallTimerWidget({ state, style }: TimerWidgetProps) {
  if (state.session) {
    const { caption, headline, detail } = describeSession(state.session, state);
    return (
      <WidgetFrame style={style} accessibilityLabel={[caption, headline, detail].join(', ')}>
        <WidgetFigures
          caption={caption}
          headline={headline}
          isRunning={state.session.state === 'running'}
          style={style}
        >
          <WidgetText text={detail} variant="caption" style={style} />
        </WidgetFigures>
        <WidgetControls state={state} style={style} />
      </WidgetFrame>
    );
  }

  const month = describeMonth(state.currentMonth, state);
  return (
    <WidgetFrame style={style} accessibilityLabel={month.accessibilityLabel}>
      <WidgetFigures caption={month.title} headline={month.total} style={style}>
        {month.fraction === null ? (
          <WidgetText text={month.status} variant="caption" style={style} />
        ) : (
          <ProgressBar fraction={month.fraction} style={style} />
        )}
      </WidgetFigures>
      <WidgetControls state={state} style={style} />
    </WidgetFrame>
  );
}

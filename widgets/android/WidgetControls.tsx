'use no memo';

import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import type { TimerAction } from '@/lib/timer/timer-command';
import { listTimerActions } from '@/lib/timer/timer-command';
import { fontFamilies, sizes, spacing } from '@/theme/tokens';
import { drawControlIcon } from './widget-graphics';
import type { TimerWidgetProps, WidgetStyle } from './widget-style';

const BUTTON_HEIGHT = 48;
/** Below this width, "Démarrer" does not fit beside its icon. */
const MIN_WIDTH_FOR_LABEL = 116;

interface ControlButtonProps {
  action: TimerAction;
  label: string;
  style: WidgetStyle;
}

function ControlButton({ action, label, style }: ControlButtonProps) {
  const { colors } = style;
  const isPrimary = action.type !== 'stop';
  const contentColor = isPrimary ? colors.onAccent : colors.textPrimary;
  return (
    <FlexWidget
      clickAction="TIMER_ACTION"
      clickActionData={{ ...action }}
      accessibilityLabel={label}
      style={{
        flex: 1,
        width: 0,
        height: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        flexGap: spacing.xs,
        borderRadius: BUTTON_HEIGHT / 2,
        backgroundColor: isPrimary ? colors.accent : colors.control,
      }}
    >
      <SvgWidget
        svg={drawControlIcon(action.type, contentColor)}
        style={{ width: sizes.icon, height: sizes.icon }}
      />
      {action.type === 'start' && style.contentWidth >= MIN_WIDTH_FOR_LABEL && (
        <TextWidget
          text={label}
          maxLines={1}
          allowFontScaling={false}
          style={{ fontFamily: fontFamilies.bold, fontSize: 16, color: contentColor }}
        />
      )}
    </FlexWidget>
  );
}

export function WidgetControls({ state, style }: TimerWidgetProps) {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: spacing.sm }}>
      {listTimerActions(state.session).map((action) => (
        <ControlButton
          key={action.type}
          action={action}
          label={state.t(`timer.${action.type}`)}
          style={style}
        />
      ))}
    </FlexWidget>
  );
}

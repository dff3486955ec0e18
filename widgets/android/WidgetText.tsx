'use no memo';

import { TextWidget } from 'react-native-android-widget';
import { type ColorName, fontFamilies } from '@/theme/tokens';
import type { WidgetStyle } from './widget-style';

const VARIANTS = {
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, height: 18 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, height: 28 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 28, height: 35 },
};

interface WidgetTextProps {
  text: string;
  variant: keyof typeof VARIANTS;
  color?: ColorName;
  align?: 'left' | 'center';
  style: WidgetStyle;
}

/** One line in a box of fixed height. Long text and large system fonts shrink to fit it. */
export function WidgetText({ text, variant, color, align = 'left', style }: WidgetTextProps) {
  const { fontFamily, fontSize, height } = VARIANTS[variant];
  return (
    <TextWidget
      text={text}
      maxLines={1}
      style={{
        width: 'match_parent',
        height: Math.round(height * style.textScale),
        fontFamily,
        fontSize: fontSize * style.textScale,
        adjustsFontSizeToFit: true,
        textAlign: align,
        color: style.colors[color ?? (variant === 'caption' ? 'textSecondary' : 'textPrimary')],
      }}
    />
  );
}

import type { StyleProp, TextStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/theme/tokens';

const GLYPHS = { read: '✓', quizzed: '★' };

interface TileMarkProps {
  kind: keyof typeof GLYPHS;
  color: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A glyph of the interface font: a grid would need an SVG view per tile for an Icon. */
export function TileMark({ kind, ...textProps }: TileMarkProps) {
  return (
    <AppText aria-hidden variant="captionStrong" maxFontSizeMultiplier={1.2} {...textProps}>
      {GLYPHS[kind]}
    </AppText>
  );
}

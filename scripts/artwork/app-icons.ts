import { APP_ICON_IDS, type AppIconId } from '@/lib/settings/app-icons';
import { COIN_COLORS, THEMES } from '@/theme/tokens';
import type { Picture } from './picture';
import { createSvg, drawCoin, drawGlyph, drawTicks, type GlyphName } from './shapes';

/** Android's adaptive icon is 108 units wide, of which a launcher shows the central 72. */
const ADAPTIVE_SIZE = 108;
const VISIBLE_SIZE = 72;
const COIN_RADIUS = 28;

const { colors } = THEMES.light;

interface IconDesign {
  /** app.json repeats this as the colour of the adaptive icon's background layer. */
  backgroundColor: string;
  glyph: GlyphName;
  hasCoin: boolean;
}

const ICON_DESIGNS: Record<AppIconId, IconDesign> = {
  default: { backgroundColor: colors.textPrimary, glyph: 'stopwatch', hasCoin: true },
  ivory: { backgroundColor: colors.background, glyph: 'stopwatch', hasCoin: true },
  gold: { backgroundColor: colors.accent, glyph: 'stopwatch', hasCoin: false },
  book: { backgroundColor: '#1E3150', glyph: 'book', hasCoin: true },
  bag: { backgroundColor: '#1F4634', glyph: 'bag', hasCoin: true },
  sunrise: { backgroundColor: '#8C3D26', glyph: 'sunrise', hasCoin: true },
};

function drawForeground({ glyph, hasCoin }: IconDesign): string {
  if (hasCoin) return drawCoin(glyph, COIN_RADIUS);
  return drawTicks(COIN_RADIUS + 1, COIN_COLORS.rim) + drawGlyph(glyph, 41, colors.onAccent);
}

function drawMonochrome({ glyph, hasCoin }: IconDesign): string {
  if (!hasCoin) return drawGlyph(glyph, 42, 'white');
  return `<circle r="24" fill="none" stroke="white" stroke-width="2.2"/>
    ${drawGlyph(glyph, 30, 'white')}`;
}

function listIconPictures(iconId: AppIconId): Picture[] {
  const design = ICON_DESIGNS[iconId];
  const foreground = drawForeground(design);
  const background = `<circle r="${ADAPTIVE_SIZE}" fill="${design.backgroundColor}"/>`;
  const icon = createSvg(background + foreground, VISIBLE_SIZE);
  const directory = `assets/icons/${iconId}`;
  return [
    { path: `${directory}/icon.png`, width: 1024, svg: icon },
    { path: `${directory}/thumbnail.png`, width: 192, svg: icon },
    { path: `${directory}/foreground.png`, width: 432, svg: createSvg(foreground, ADAPTIVE_SIZE) },
    {
      path: `${directory}/monochrome.png`,
      width: 432,
      svg: createSvg(drawMonochrome(design), ADAPTIVE_SIZE),
    },
  ];
}

export const ICON_PICTURES: Picture[] = [
  ...APP_ICON_IDS.flatMap(listIconPictures),
  { path: 'assets/images/splash.png', width: 512, svg: createSvg(drawCoin('stopwatch', 50), 100) },
  {
    path: 'assets/images/notification-icon.png',
    width: 96,
    svg: createSvg(drawGlyph('stopwatch', 100, 'white'), 104),
  },
];

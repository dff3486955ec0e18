import { COIN_COLORS, THEMES } from '@/theme/tokens';

const COIN_TICK_COUNT = 60;

/** Line drawings in a 100-unit box around the origin. They inherit their stroke. */
const GLYPHS = {
  stopwatch: `
    <circle cy="7" r="35"/>
    <path d="M-10 -44h20M0 -44v15M27 -20l7 -7M0 7l13 -15"/>
    <circle cy="7" r="2.5"/>`,
  book: `
    <path d="M0 -21c-11 -10 -27 -12 -43 -9v57c16 -3 32 -1 43 9c11 -10 27 -12 43 -9v-57
      c-16 -3 -32 -1 -43 9v57"/>
    <path stroke-width="5" d="M-30 -12q9 0 17 4M-30 5q9 0 17 4M30 -12q-9 0 -17 4M30 5q-9 0 -17 4"/>`,
  bag: `
    <rect x="-41" y="-21" width="82" height="57" rx="11"/>
    <path d="M-15 -21v-9a8 8 0 0 1 8 -8h14a8 8 0 0 1 8 8v9M-41 -1q41 17 82 0M0 3v11"/>`,
  sunrise: `
    <path d="M-44 19h88M-22 35h44M-23 19a23 23 0 0 1 46 0"/>
    <path d="M0 -20v-15M-22 -13l-9 -12M22 -13l9 -12M-35 3l-10 -5M35 3l10 -5"/>`,
};

export type GlyphName = keyof typeof GLYPHS;

export function drawGlyph(name: GlyphName, size: number, color: string): string {
  return `
    <g transform="scale(${size / 100})" fill="none" stroke="${color}" stroke-width="7.5"
      stroke-linecap="round" stroke-linejoin="round">${GLYPHS[name]}</g>`;
}

/** The marks of a dial; every fifth one is longer. */
export function drawTicks(radius: number, color: string): string {
  const ticks = Array.from({ length: COIN_TICK_COUNT }, (_, index) => {
    const length = radius * (index % 5 === 0 ? 0.085 : 0.04);
    const angle = (index * 360) / COIN_TICK_COUNT;
    return `<path transform="rotate(${angle})" d="M0 ${-radius}v${length}"/>`;
  });
  return `
    <g stroke="${color}" stroke-width="${radius * 0.017}" stroke-linecap="round">
      ${ticks.join('')}
    </g>`;
}

export function drawCoin(glyph: GlyphName, radius: number): string {
  const { highlight, shade, rim } = COIN_COLORS;
  return `
    <linearGradient id="edge" x2="1" y2="1">
      <stop stop-color="${highlight}"/><stop offset="1" stop-color="${rim}"/>
    </linearGradient>
    <radialGradient id="face" cx="32%" cy="26%" r="85%">
      <stop stop-color="${highlight}"/><stop offset="1" stop-color="${shade}"/>
    </radialGradient>
    <circle r="${radius}" fill="url(#edge)"/>
    <circle r="${radius * 0.9}" fill="url(#face)" stroke="${rim}" stroke-width="${radius * 0.016}"/>
    ${drawTicks(radius * 0.83, rim)}
    ${drawGlyph(glyph, radius * 1.12, THEMES.light.colors.onAccent)}`;
}

/** An SVG document with its origin in the centre. */
export function createSvg(content: string, width: number, height = width): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="100%" height="100%"
      viewBox="${-width / 2} ${-height / 2} ${width} ${height}">${content}</svg>`;
}

import { THEMES } from '@/theme/tokens';
import { drawControlIcon, drawProgressRing } from '@/widgets/android/widget-graphics';
import type { Picture } from './picture';

const PIXELS_PER_DP = 3;
const HEIGHT = 150;

const { colors } = THEMES.light;

function drawText(text: string, x: number, y: number, size: number, anchor = 'start'): string {
  return `<text x="${x}" y="${y}" font-size="${size}" text-anchor="${anchor}">${text}</text>`;
}

function drawPill(x: number, y: number, width: number, height: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${height / 2}"
    fill="${color}"/>`;
}

function placeSvg(svg: string, x: number, y: number, size: number): string {
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}">${svg}</svg>`;
}

function drawButton(type: 'start' | 'resume' | 'stop', x: number, width: number): string {
  const isPrimary = type !== 'stop';
  const icon = drawControlIcon(type, isPrimary ? colors.onAccent : colors.textPrimary);
  return (
    drawPill(x, 88, width, 48, isPrimary ? colors.accent : colors.control) +
    placeSvg(icon, x + width / 2 - 10, 102, 20)
  );
}

function createPreview(name: string, width: number, content: string[]): Picture {
  return {
    path: `assets/images/widget-${name}.png`,
    width: width * PIXELS_PER_DP,
    height: HEIGHT * PIXELS_PER_DP,
    svg: `
      <svg xmlns="http://www.w3.org/2000/svg" width="100%" height="100%"
        viewBox="0 0 ${width} ${HEIGHT}" font-family="Inter" fill="${colors.textPrimary}">
        <rect width="${width}" height="${HEIGHT}" rx="24" fill="${colors.surface}"/>
        ${content.join('')}
      </svg>`,
  };
}

/** For Android's widget picker. One picture serves every language, so it has no words. */
export const WIDGET_PREVIEWS: Picture[] = [
  createPreview('small', 150, [
    drawText('24:15', 14, 50, 30),
    drawPill(14, 63, 122, 6, colors.control),
    drawPill(14, 63, 59, 6, colors.progress),
    drawButton('start', 14, 122),
  ]),
  createPreview('medium', 320, [
    placeSvg(drawProgressRing(0.485, colors), 14, 17, 116),
    drawText('24:15', 72, 83, 22, 'middle'),
    drawText('0:42:18', 146, 60, 30),
    drawButton('stop', 146, 76),
    drawButton('resume', 230, 76),
  ]),
];

import type { TimerAction } from '@/lib/timer/timer-command';
import type { Colors } from '@/theme/tokens';

const RING_RADIUS = 45.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const PLAY_SHAPE = '<path d="M7 4.5v15l12.5 -7.5z"/>';
const CONTROL_SHAPES: Record<TimerAction['type'], string> = {
  start: PLAY_SHAPE,
  resume: PLAY_SHAPE,
  pause: '<path d="M6 4.5h3.5v15h-3.5zM14.5 4.5h3.5v15h-3.5z"/>',
  stop: '<rect x="5" y="5" width="14" height="14" rx="2"/>',
};

function createSvg(size: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${content}</svg>`;
}

export function drawControlIcon(type: TimerAction['type'], color: string): string {
  const stroke = `fill="none" stroke="${color}" stroke-width="2" stroke-linejoin="round"`;
  return createSvg(24, `<g ${stroke}>${CONTROL_SHAPES[type]}</g>`);
}

/** A null `fraction`, for a month without a goal, gives a tinted disc. */
export function drawProgressRing(fraction: number | null, colors: Colors): string {
  if (fraction === null) {
    return createSvg(100, `<circle cx="50" cy="50" r="50" fill="${colors.accentTint}"/>`);
  }
  const circle = `cx="50" cy="50" r="${RING_RADIUS}" fill="none" stroke-width="9"`;
  const track = `<circle ${circle} stroke="${colors.control}"/>`;
  const arc = `<circle ${circle} stroke="${colors.progress}" stroke-linecap="round"
    stroke-dasharray="${(fraction * RING_LENGTH).toFixed(1)} ${RING_LENGTH.toFixed(1)}"
    transform="rotate(-90 50 50)"/>`;
  return createSvg(100, fraction > 0 ? track + arc : track);
}

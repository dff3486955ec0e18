import { useWindowDimensions } from 'react-native';

/** `size` grown with the system's font scale, for a box that must hold text. */
export function useScaledSize(size: number, maxScale = 2): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(size * Math.min(Math.max(fontScale, 1), maxScale));
}

import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** True on a narrow phone or with large text, where items side by side no longer fit. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useScaledSize } from '@/hooks/use-scaled-size';
import { sizes, spacing } from '@/theme/tokens';

const GAP = spacing.sm;

/** The width at which equal tiles, none narrower than `minWidth`, fill a row of a TileGrid. */
export function useTileWidth(minWidth: number, maxScale?: number): number {
  const { width } = useWindowDimensions();
  const rowWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg + GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (useScaledSize(minWidth, maxScale) + GAP)));
  return rowWidth / columnCount - GAP;
}

/** Spans a screen's content. Its children take their width from `useTileWidth`. */
export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  // The margin keeps a row that fits exactly from wrapping through pixel rounding.
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, marginRight: -GAP },
});

import { StyleSheet } from 'react-native';
import { sizes, spacing } from './tokens';

/** Arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Moves the second item to its own line when large text leaves no room. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  tightStack: { gap: spacing.sm },
  stack: { gap: spacing.md },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});

/** For text within text: on Android the line height of the last fragment applies to the line. */
export const inheritLineHeight = { lineHeight: undefined };

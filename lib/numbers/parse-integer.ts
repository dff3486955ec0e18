export interface IntegerRange {
  minimum: number;
  maximum: number;
}

/** Returns null unless `text` is a whole number within `range`. An empty field counts as 0. */
export function parseIntegerInRange(text: string, range: IntegerRange): number | null {
  const digits = text.trim();
  if (!/^\d*$/.test(digits)) return null;
  const value = Number(digits);
  return value >= range.minimum && value <= range.maximum ? value : null;
}

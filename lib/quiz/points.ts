const POINTS_PER_CORRECT_ANSWER = 10;

/** `isReplay` is true when the chapter already has an attempt in the current cycle. */
export function calculatePoints(score: number, isReplay: boolean): number {
  return isReplay ? 0 : score * POINTS_PER_CORRECT_ANSWER;
}

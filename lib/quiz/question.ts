/** One entry of `assets/data/questions/{locale}/{bookCode}.json`. */
export interface Question {
  /** `GEN-001-1`. It names the same question, with the same option order, in every locale. */
  id: string;
  chapter: number;
  /** The verse that holds the answer, in English numbering. */
  verse: number;
  text: string;
  /** Four options. */
  options: string[];
  correctIndex: number;
  version: number;
}

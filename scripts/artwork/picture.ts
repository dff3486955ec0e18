export interface Picture {
  /** Relative to the project root. */
  path: string;
  /** In pixels. */
  width: number;
  /** Equals `width` by default. */
  height?: number;
  svg: string;
}

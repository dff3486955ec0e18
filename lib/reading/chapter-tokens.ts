import type { HeadingBlock, TitleBlock } from './chapter-text';

export interface TextToken {
  type: 'text';
  verse: number;
  text: string;
  /** The indent of a poetry line, or null for prose. */
  indent: number | null;
}

/** A chapter as a flat sequence: the form between the provider's response and the blocks. */
export type ChapterToken = TextToken | HeadingBlock | TitleBlock | { type: 'break' };

import type { ChapterReference } from './books';

/** The part of one verse that lies in one block. */
export interface VerseSpan {
  verse: number;
  text: string;
  /** True for the first span of `verse`, which shows the verse number. */
  isVerseStart: boolean;
}

/** A section heading, or a stanza label of Psalm 119. */
export interface HeadingBlock {
  type: 'heading';
  text: string;
}

/** An unnumbered superscription or subscription: "A Psalm of David." */
export interface TitleBlock {
  type: 'title';
  text: string;
}

/** Prose. The spans carry no outer whitespace, so the renderer joins them with a space. */
export interface ParagraphBlock {
  type: 'paragraph';
  spans: VerseSpan[];
}

interface PoetryLineBlock extends VerseSpan {
  type: 'poetryLine';
  /** 0 for an outermost line. */
  indent: number;
  /** True when the line does not continue the stanza of the preceding block. */
  isStanzaStart: boolean;
}

export type ChapterBlock = HeadingBlock | TitleBlock | ParagraphBlock | PoetryLineBlock;

/** A chapter ready to render. It is plain JSON, so it can be cached as is. */
export interface ChapterText extends ChapterReference {
  translationId: string;
  blocks: ChapterBlock[];
}

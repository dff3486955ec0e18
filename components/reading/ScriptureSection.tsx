import { useSettings } from '@/contexts/app-contexts';
import { useStagedItems } from '@/hooks/use-staged-items';
import type { ChapterBlock } from '@/lib/reading/chapter-text';
import { ScriptureBlock } from './ScriptureBlock';

const BLOCK_BATCH_SIZE = 12;

interface ScriptureSectionProps {
  blocks: readonly ChapterBlock[];
  /** False where the page scrolls to a passage, which needs the final height of all text. */
  isStaged: boolean;
}

export function ScriptureSection({ blocks, isStaged }: ScriptureSectionProps) {
  const { readerFontSize } = useSettings();
  const stagedBlocks = useStagedItems(blocks, isStaged ? BLOCK_BATCH_SIZE : Infinity);
  return [...stagedBlocks.entries()].map(([index, block]) => (
    <ScriptureBlock key={index} block={block} fontSize={readerFontSize} />
  ));
}

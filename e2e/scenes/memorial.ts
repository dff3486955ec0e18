import { openBibleTab } from '@/e2e/support/bible';
import { matchPrefix, type Preview } from '@/e2e/support/preview';
import type { Scene } from '@/e2e/support/scene';
import { MEMORIAL_PASSAGES } from '@/lib/memorial/schedule';
import { formatPassage } from '@/lib/reading/passage';

const sample = 'memorial';

async function openMemorial(preview: Preview) {
  await openBibleTab(preview);
  await preview.tapControl(matchPrefix(preview.t('memorial.title')));
}

function createPassageScene(name: string, passageId: string): Scene {
  return {
    name,
    sample,
    async prepare(preview) {
      const passage = MEMORIAL_PASSAGES.find(({ id }) => id === passageId);
      if (!passage) throw new Error(`unknown passageId: ${passageId}`);
      const chapter = formatPassage(passage, preview.locale);
      await openMemorial(preview);
      await preview.tapControl(preview.t('reading.chapter.openNamed', { chapter }));
    },
  };
}

export const MEMORIAL_SCENES: Scene[] = [
  { name: 'memorial-week', sample, now: new Date('2027-03-17T09:15+01:00'), prepare: openMemorial },
  {
    name: 'memorial-missing-year',
    sample,
    now: new Date('2031-01-14T09:15+01:00'),
    prepare: openMemorial,
  },
  createPassageScene('memorial-passage', 'MAT-21-12'),
  createPassageScene('memorial-passage-long', 'MAT-21-19'),
];

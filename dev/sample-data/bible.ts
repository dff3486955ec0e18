import type { SampleWriter } from './sample-writer';

export async function writeBibleHistory(_writer: SampleWriter, _yearCount: number) {}

export const BIBLE_SAMPLES: Record<string, (writer: SampleWriter) => Promise<void>> = {};

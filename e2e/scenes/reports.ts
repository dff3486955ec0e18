import type { Preview } from '@/e2e/support/preview';
import type { Scene } from '@/e2e/support/scene';

const openReport = ({ t, tapControl }: Preview) => tapControl(t('reports.open'));
const openDueReport = ({ t, tapControl }: Preview) => tapControl(t('reports.promptAction'));

async function openSentReport(preview: Preview) {
  await openDueReport(preview);
  await preview.tapControl(preview.t('common.previous.month'));
  await preview.getControl(preview.t('reports.sendAgain')).waitFor();
}

export const REPORT_SCENES: Scene[] = [
  { name: 'report-empty', sample: 'empty', prepare: openReport },
  { name: 'report-publisher', sample: 'publisher', prepare: openDueReport },
  { name: 'report-pioneer', sample: 'pioneer', prepare: openDueReport },
  {
    name: 'report-extreme',
    sample: 'extreme',
    async prepare(preview) {
      await openDueReport(preview);
      await preview.tapControl(preview.t('common.next.month'));
    },
  },
  { name: 'report-sent', sample: 'pioneer', prepare: openSentReport },
  {
    name: 'report-changed',
    sample: 'pioneer',
    async prepare(preview) {
      const { page, t, tapControl } = preview;
      await openSentReport(preview);
      await tapControl(t('common.increase', { label: t('reports.studies.label') }));
      await page.mouse.wheel(0, -1000);
    },
  },
  {
    name: 'report-studies',
    sample: 'pioneer',
    async prepare(preview) {
      await openDueReport(preview);
      await preview.tapControl(preview.t('reports.send'));
    },
  },
  {
    name: 'report-remarks',
    sample: 'pioneer',
    async prepare(preview) {
      await openDueReport(preview);
      await preview.page.getByText(preview.t('reports.remarks')).click();
    },
  },
];

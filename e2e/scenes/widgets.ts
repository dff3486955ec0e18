import type { Preview } from '@/e2e/support/preview';
import type { Scene } from '@/e2e/support/scene';
import { openSettings } from './settings';

async function chooseSunriseIcon(preview: Preview) {
  await openSettings(preview);
  await preview.tapControl(preview.t('icons.name.sunrise'));
}

export const WIDGETS_SCENES: Scene[] = [
  { name: 'app-icon', sample: 'pioneer', prepare: chooseSunriseIcon },
  {
    name: 'app-icon-refused',
    sample: 'pioneer',
    parameters: { iconChange: 'refused' },
    prepare: chooseSunriseIcon,
  },
];

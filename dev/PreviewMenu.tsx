import { useWindowDimensions } from 'react-native';
import { SAMPLE_NAMES } from './sample-data/samples';

const MIN_WINDOW_WIDTH = 960;

/** Links that load sample data, in the margin of a desktop window. */
export function PreviewMenu() {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;
  return (
    <nav
      aria-label="Sample data"
      style={{ position: 'fixed', top: 16, left: 16, font: '13px/1.8 system-ui', color: '#857f73' }}
    >
      <p>Replace all data with</p>
      {SAMPLE_NAMES.map((name) => (
        <a key={name} href={`?sample=${name}`} style={{ display: 'block', color: 'inherit' }}>
          {name}
        </a>
      ))}
    </nav>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { useTheme } from '@/theme/theme-context';
import { radii } from '@/theme/tokens';

/** One block for each card or line of the content that is loading. */
export function Skeleton({ blockHeights }: { blockHeights: readonly number[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const blocks = blockHeights.map((height, index) => ({ key: index, height }));
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layout.stack}>
      {blocks.map(({ key, height }) => (
        <View
          key={key}
          style={{
            height,
            borderRadius: radii.card,
            backgroundColor: colors.control,
            opacity: 0.6,
          }}
        />
      ))}
    </View>
  );
}

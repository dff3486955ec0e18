import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ACTION_WIDTH = 76;

interface ScreenHeaderProps {
  title?: string;
  /** For a screen that slides up: an X or a chevron down, labelled "Close". */
  closeIcon?: LucideIcon;
  action?: ReactNode;
}

export function ScreenHeader({ title, closeIcon, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Equal sides keep the title centred.
  const sideStyle = [styles.side, { flexBasis: action ? ACTION_WIDTH : sizes.touchTarget }];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        <IconButton
          icon={closeIcon ?? ChevronLeft}
          label={t(closeIcon ? 'common.close' : 'common.back')}
          iconSize={sizes.headerIcon}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.action]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  action: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TileGrid, useTileWidth } from '@/components/reading/TileGrid';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Coin } from '@/components/ui/Coin';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalization } from '@/contexts/app-contexts';
import { useOverlay } from '@/hooks/use-overlay';
import { toLocalDate } from '@/lib/dates/calendar';
import type { BadgeStatus } from '@/lib/quiz/badges';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { BADGE_ICONS } from './badge-icons';

const MIN_TILE_WIDTH = 104;

export function BadgeGrid({ badges }: { badges: readonly BadgeStatus[] }) {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const tileWidth = useTileWidth(MIN_TILE_WIDTH, 1.5);
  const detailSheet = useOverlay<BadgeStatus>();
  const openBadge = detailSheet.value;

  const formatDetail = ({ isEarned, earnedAt, progress }: BadgeStatus) => {
    if (!isEarned) return t('reading.fraction', { ...progress });
    if (!earnedAt) return t('quiz.badge.earned');
    return formatDate(toLocalDate(earnedAt), 'shortDate');
  };
  const formatStatus = (badge: BadgeStatus) => {
    if (!badge.isEarned) return t('quiz.badge.locked', { ...badge.progress });
    if (!badge.earnedAt) return t('quiz.badge.earned');
    return t('quiz.badge.earnedOn', { date: formatDate(toLocalDate(badge.earnedAt), 'fullDate') });
  };

  return (
    <TileGrid>
      {badges.map((badge) => {
        const { code, isEarned, progress } = badge;
        const name = t(`quiz.badges.${code}.name`);
        const detail = formatDetail(badge);
        return (
          <Card
            key={code}
            aria-label={t(isEarned ? 'quiz.badge.earnedLabel' : 'quiz.badge.lockedLabel', {
              name,
              detail,
            })}
            onPress={() => detailSheet.open(badge)}
            style={[styles.tile, { width: tileWidth }]}
          >
            <View style={styles.coin}>
              <Coin icon={BADGE_ICONS[code]} isLocked={!isEarned} />
            </View>
            <View>
              <AppText variant="smallStrong" align="center" maxFontSizeMultiplier={1.5}>
                {name}
              </AppText>
              <AppText variant="caption" color="textSecondary" align="center">
                {detail}
              </AppText>
            </View>
            {!isEarned && (
              <View style={styles.progress}>
                <ProgressBar
                  fraction={progress.current / progress.target}
                  height={4}
                  isAnimated={false}
                />
              </View>
            )}
          </Card>
        );
      })}
      {openBadge && (
        <Sheet
          isOpen={detailSheet.isOpen}
          title={t(`quiz.badges.${openBadge.code}.name`)}
          subtitle={formatStatus(openBadge)}
          onClose={detailSheet.close}
        >
          <View style={[layout.centered, styles.detail]}>
            <Coin icon={BADGE_ICONS[openBadge.code]} isLocked={!openBadge.isEarned} size={112} />
            <AppText align="center">{t(`quiz.badges.${openBadge.code}.description`)}</AppText>
          </View>
        </Sheet>
      )}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  coin: { marginTop: spacing.sm },
  progress: { width: '70%', marginTop: 'auto', marginBottom: spacing.xs },
  detail: { gap: spacing.lg, paddingVertical: spacing.lg },
});

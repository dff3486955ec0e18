import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatusView } from '@/components/ui/StatusView';
import { useLocalization } from '@/contexts/app-contexts';
import { useChapterBlocks } from '@/hooks/reading/use-chapter-text';
import { type ChapterReference, formatChapter } from '@/lib/reading/books';
import { splitChapterSections } from '@/lib/reading/chapter-sections';
import { formatPassage, isVerseInPassage, type Passage } from '@/lib/reading/passage';
import { TRANSLATIONS } from '@/lib/reading/translations';
import { createStylesHook } from '@/theme/theme-context';
import { spacing } from '@/theme/tokens';
import { ScriptureSection } from './ScriptureSection';

const SKELETON_LINE_HEIGHTS = Array<number>(14).fill(18);
/** The text that stays visible above a passage. */
const PASSAGE_SCROLL_MARGIN = 96;

interface ChapterPageProps {
  reference: ChapterReference;
  passage?: Passage;
}

/** One chapter, scrolled to `passage`, under a bar that shows how far it has been read. */
export function ChapterPage({ reference, passage }: ChapterPageProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const query = useChapterBlocks(reference);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrolledFraction = useSharedValue(0);

  const trackScroll = useAnimatedScrollHandler(
    ({ contentOffset, contentSize, layoutMeasurement }) => {
      const scrollRange = Math.max(1, contentSize.height - layoutMeasurement.height);
      scrolledFraction.set(contentOffset.y / scrollRange);
    }
  );
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.min(1, Math.max(0, scrolledFraction.get())) }],
  }));
  const scrollToSection = ({ nativeEvent }: LayoutChangeEvent) => {
    const y = Math.max(0, nativeEvent.layout.y - PASSAGE_SCROLL_MARGIN);
    scrollRef.current?.scrollTo({ y, animated: false });
  };

  const sections = splitChapterSections(
    query.data ?? [],
    (verse) => passage !== undefined && isVerseInPassage({ ...reference, verse }, passage)
  );

  return (
    <>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, barStyle]} />
      </View>
      <Animated.ScrollView
        ref={scrollRef}
        tabIndex={0}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
        onScroll={trackScroll}
      >
        <AppText role="heading" variant="pageTitle">
          {formatChapter(reference, locale)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {TRANSLATIONS[locale].name}
        </AppText>
        {query.isPending && (
          <View style={styles.skeleton}>
            <Skeleton blockHeights={SKELETON_LINE_HEIGHTS} />
          </View>
        )}
        {query.isError && (
          <StatusView
            icon={WifiOff}
            title={t('reading.reader.unavailable')}
            message={t('reading.reader.unavailableMessage')}
            action={{ label: t('common.retry'), variant: 'secondary', onPress: query.refetch }}
          />
        )}
        {[...sections.entries()].map(([sectionIndex, { isInPassage, blocks }]) => {
          const content = <ScriptureSection blocks={blocks} isStaged={!passage} />;
          if (!passage || !isInPassage) return <View key={sectionIndex}>{content}</View>;
          return (
            <View
              key={sectionIndex}
              role="group"
              aria-label={formatPassage(passage, locale)}
              style={styles.passage}
              onLayout={scrollToSection}
            >
              {content}
            </View>
          );
        })}
      </Animated.ScrollView>
    </>
  );
}

const PASSAGE_RULE_WIDTH = 3;

const useStyles = createStylesHook((colors) => ({
  track: { height: 3, backgroundColor: colors.control },
  bar: { flex: 1, transformOrigin: 'left', backgroundColor: colors.progress },
  content: { flexGrow: 1, padding: spacing.xxl, paddingTop: spacing.xl },
  skeleton: { marginTop: spacing.xl },
  passage: {
    marginTop: spacing.lg,
    marginHorizontal: -spacing.lg,
    paddingLeft: spacing.lg - PASSAGE_RULE_WIDTH,
    paddingRight: spacing.lg,
    paddingBottom: spacing.lg,
    borderLeftWidth: PASSAGE_RULE_WIDTH,
    borderColor: colors.progress,
    backgroundColor: colors.accentTint,
  },
}));

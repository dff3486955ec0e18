import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import BookCheck from 'lucide-react-native/icons/book-check';
import Flame from 'lucide-react-native/icons/flame';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import type { BadgeCode } from '@/lib/quiz/badges';

export const BADGE_ICONS: Record<BadgeCode, LucideIcon> = {
  firstQuiz: Sprout,
  points100: Star,
  points500: Award,
  points1000: Trophy,
  wholeBook: BookCheck,
  streak7: Flame,
  cycleComplete: LibraryBig,
};

import { Pressable, View } from 'react-native';
import type { PagerProps } from '@/services/system/native-views';

/** Like the native pager, it cannot be swiped past its first or last page. */
export function FakePager({ pageIndex, onPageChange, children }: PagerProps) {
  const swipeTo = (index: number) => children[index] && onPageChange(index);
  return (
    <View>
      {children[pageIndex]}
      <Pressable role="button" aria-label="Swipe left" onPress={() => swipeTo(pageIndex + 1)} />
      <Pressable role="button" aria-label="Swipe right" onPress={() => swipeTo(pageIndex - 1)} />
    </View>
  );
}

import { useEffect, useRef, useState } from 'react';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '@/services/system/native-views';

export function DevicePager({ pageIndex, onPageChange, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialPage] = useState(pageIndex);
  const visiblePageRef = useRef(pageIndex);

  useEffect(() => {
    if (visiblePageRef.current === pageIndex) return;
    visiblePageRef.current = pageIndex;
    // An animated change would report its page late, after further taps have moved on.
    pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPage}
      style={{ flex: 1 }}
      onPageSelected={({ nativeEvent }) => {
        visiblePageRef.current = nativeEvent.position;
        onPageChange(nativeEvent.position);
      }}
    >
      {children}
    </PagerView>
  );
}

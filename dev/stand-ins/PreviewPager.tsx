import { useRef } from 'react';
import type { PagerProps } from '@/services/system/native-views';

const MIN_SWIPE_DISTANCE = 40;

/** Keeps all pages mounted, as the native pager does, and turns them on a horizontal drag. */
export function PreviewPager({ pageIndex, onPageChange, children }: PagerProps) {
  const startXRef = useRef(0);
  const wasSwipedRef = useRef(false);
  return (
    <div
      style={{ height: '100%', touchAction: 'pan-y', userSelect: 'none' }}
      onPointerDown={(event) => {
        startXRef.current = event.clientX;
      }}
      onPointerUp={(event) => {
        const distance = event.clientX - startXRef.current;
        wasSwipedRef.current = Math.abs(distance) >= MIN_SWIPE_DISTANCE;
        if (wasSwipedRef.current) onPageChange(pageIndex - Math.sign(distance));
      }}
      onClickCapture={(event) => {
        if (wasSwipedRef.current) event.stopPropagation();
        wasSwipedRef.current = false;
      }}
    >
      {children.map((page, index) => (
        <div key={page.key} hidden={index !== pageIndex} style={{ height: '100%' }}>
          {page}
        </div>
      ))}
    </div>
  );
}

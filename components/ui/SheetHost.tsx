import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type Dispatch, type ReactNode, type SetStateAction, useState } from 'react';
import { View } from 'react-native';
import { createRequiredContext } from '@/contexts/required-context';
import { layout } from '@/theme/layout';

export const [OpenSheetCountContext, useSetOpenSheetCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('OpenSheetCountContext');

/** Draws sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={layout.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

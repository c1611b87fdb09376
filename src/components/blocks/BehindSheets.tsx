import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { create } from 'zustand';

const useOpenSheetStore = create(() => ({ count: 0 }));

export function useRegisterOpenSheet(): void {
  useEffect(() => {
    useOpenSheetStore.setState(({ count }) => ({ count: count + 1 }));
    return () => useOpenSheetStore.setState(({ count }) => ({ count: count - 1 }));
  }, []);
}

/** Hides its children from TalkBack while a sheet is open. A sheet's `aria-modal` does that on iOS only. */
export function BehindSheets({ children }: PropsWithChildren): ReactElement {
  const isCovered = useOpenSheetStore(({ count }) => count > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={{ flex: 1 }}
    >
      {children}
    </View>
  );
}

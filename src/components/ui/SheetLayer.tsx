import { useEffect, useId, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

/** The topmost sheet is last. */
const useOpenSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Lists a sheet as open while the caller is mounted, and returns its ID. */
export function useOpenSheetId(): string {
  const sheetId = useId();

  useEffect(() => {
    useOpenSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useOpenSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [sheetId]);

  return sheetId;
}

interface SheetLayerProps extends ViewProps {
  /** Absent for the screens, which render below every sheet. */
  sheetId?: string;
  ref?: Ref<View>;
}

/** Hides its content from VoiceOver and TalkBack while a sheet covers it. Both ignore `aria-modal` on a View. */
export function SheetLayer({ sheetId, ...viewProps }: SheetLayerProps) {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isHidden = useOpenSheetStore(({ sheetIds }) => isScreenReaderEnabled && sheetIds.at(-1) !== sheetId);

  return (
    <View
      {...viewProps}
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
    />
  );
}

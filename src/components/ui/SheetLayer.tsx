import { useEffect, useEffectEvent, useId, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

interface OpenSheet {
  id: string;
  onDismissRequest: () => void;
}

/** The topmost sheet is last. */
const useOpenSheetStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

/** Lists a sheet as open while the caller is mounted, and returns its ID. */
export function useOpenSheetId(onDismissRequest: () => void): string {
  const id = useId();
  const handleDismissRequest = useEffectEvent(onDismissRequest);

  useEffect(() => {
    const sheet = { id, onDismissRequest: () => handleDismissRequest() };
    useOpenSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
    return () =>
      useOpenSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== sheet) }));
  }, [id]);

  return id;
}

/**
 * Call it before navigating from outside a screen: an open sheet would cover the new screen. A sheet that is
 * not dismissible stays, so that its typed text is not lost.
 */
export function dismissSheets(): void {
  useOpenSheetStore.getState().sheets.forEach(({ onDismissRequest }) => onDismissRequest());
}

interface SheetLayerProps extends ViewProps {
  /** Absent for the screens, which render below every sheet. */
  sheetId?: string;
  ref?: Ref<View>;
}

/** Hides its content from VoiceOver and TalkBack while a sheet covers it. Both ignore `aria-modal` on a View. */
export function SheetLayer({ sheetId, ...viewProps }: SheetLayerProps) {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isHidden = useOpenSheetStore(({ sheets }) => isScreenReaderEnabled && sheets.at(-1)?.id !== sheetId);

  return (
    <View
      {...viewProps}
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
    />
  );
}

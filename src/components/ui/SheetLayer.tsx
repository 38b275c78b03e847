import { useEffect, useId, useState, type Ref } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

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

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((isOn) => isOn && setIsEnabled(true));
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}

interface SheetLayerProps extends ViewProps {
  /** Absent for the screens, which lie under every sheet. */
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

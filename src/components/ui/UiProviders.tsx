import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme';
import { SheetLayer } from './SheetLayer';
import { ToastHost } from './ToastHost';

interface UiProvidersProps {
  children: ReactNode;
}

/** Sheets render here, so every context that their content reads must be provided above this component. */
export function UiProviders({ children }: UiProvidersProps) {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <BottomSheetModalProvider>
            <SheetLayer style={styles.screens}>{children}</SheetLayer>
          </BottomSheetModalProvider>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  screens: { flex: 1 },
}));

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { setToastMinTop } from '../ui';

interface AlarmStripLayoutProps {
  alarmStrip: ReactNode;
  children: ReactNode;
}

/** Renders `alarmStrip` below `children` at the top of a screen. While the strip shows, toasts appear below it. */
export function AlarmStripLayout({ alarmStrip, children }: AlarmStripLayoutProps) {
  const [bottom, setBottom] = useState(0);
  const [isStripVisible, setIsStripVisible] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isStripVisible) return;
      setToastMinTop(bottom);
      return () => setToastMinTop(0);
    }, [isStripVisible, bottom]),
  );

  return (
    <View onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}>
      {children}
      <View onLayout={({ nativeEvent: { layout } }) => setIsStripVisible(layout.height > 0)}>
        {alarmStrip}
      </View>
    </View>
  );
}

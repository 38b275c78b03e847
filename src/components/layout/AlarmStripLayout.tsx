import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useToastExclusion } from '../../hooks/useToastExclusion';

interface AlarmStripLayoutProps {
  alarmStrip: ReactNode;
  children: ReactNode;
}

/** Renders `alarmStrip` below `children` at the top of a screen. While the strip shows, toasts appear below it. */
export function AlarmStripLayout({ alarmStrip, children }: AlarmStripLayoutProps) {
  const [isStripVisible, setIsStripVisible] = useState(false);
  const handleLayout = useToastExclusion(isStripVisible);

  return (
    <View onLayout={handleLayout}>
      {children}
      <View onLayout={({ nativeEvent: { layout } }) => setIsStripVisible(layout.height > 0)}>
        {alarmStrip}
      </View>
    </View>
  );
}

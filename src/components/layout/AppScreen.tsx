import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ComponentProps, type ReactNode } from 'react';

import { Screen, ScreenHeader, type HeaderAction } from '../ui';
import { AlarmStripLayout } from './AlarmStripLayout';
import { ConnectionStrip } from './ConnectionStrip';

/** Holds the critical-alarm strip, which the navigator supplies while an ecosystem is selected. */
export const AlarmStripContext = createContext<ReactNode>(null);

interface StandardHeaderProps {
  title: string;
  subtitle?: string;
  actions?: readonly HeaderAction[];
  /** `close` suits a form, `back` everything else. Both leave the screen. */
  dismissIcon?: 'back' | 'close';
}

type AppScreenProps = Omit<ComponentProps<typeof Screen>, 'header'> & {
  /** For the screens that show the alarms themselves. */
  hidesAlarmStrip?: boolean;
  /** Replaces the offline strip's text, for a screen that keeps working offline. */
  offlineMessage?: string;
} & (StandardHeaderProps | { header: ReactNode });

function StandardHeader({ title, subtitle, actions, dismissIcon = 'back' }: StandardHeaderProps) {
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();

  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      actions={actions}
      onBack={dismissIcon === 'back' ? goBack : undefined}
      onClose={dismissIcon === 'close' ? goBack : undefined}
    />
  );
}

/** The frame of every signed-in screen: a header, then the connection and critical-alarm strips. */
export function AppScreen({
  hidesAlarmStrip,
  offlineMessage,
  footer,
  edges,
  style,
  testID,
  children,
  ...headerProps
}: AppScreenProps) {
  const alarmStrip = useContext(AlarmStripContext);

  const header = (
    <AlarmStripLayout alarmStrip={!hidesAlarmStrip && alarmStrip}>
      {'header' in headerProps ? headerProps.header : <StandardHeader {...headerProps} />}
      <ConnectionStrip offlineMessage={offlineMessage} />
    </AlarmStripLayout>
  );

  return (
    <Screen header={header} footer={footer} edges={edges} style={style} testID={testID}>
      {children}
    </Screen>
  );
}

import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { reportError } from '../../services/reportError';
import { createThemedStyles } from '../../theme';
import { ErrorState } from '../ui';

interface ErrorBoundaryProps {
  children: ReactNode;
}

function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRetry} />
    </View>
  );
}

/** Replaces children that throw during rendering with a notice; retrying mounts them afresh. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    reportError(error, 'Rendering a screen');
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

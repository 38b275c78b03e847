import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTestRequest } from '../../hooks/bots/useTestRequest';
import { useOneTimeSecretGuard } from '../../hooks/useOneTimeSecretGuard';
import { spacing } from '../../theme';
import { AppScreen } from '../layout/AppScreen';
import {
  Avatar,
  BottomBar,
  Button,
  CodeBlock,
  ConfirmSheet,
  copyText,
  Icon,
  ListRow,
  ScreenHeader,
  ScreenScrollView,
  Surface,
  Text,
} from '../ui';

interface BotSecretViewProps {
  title: string;
  botName: string;
  secret: string;
  /** Must unmount this view, which drops the only copy of the secret. */
  onDone: () => void;
  /** A notice below the secret. */
  children: ReactNode;
}

/** Replaces its screen's content and is no route, so that the secret never enters the navigation state. */
export function BotSecretView({ title, botName, secret, onDone, children }: BotSecretViewProps) {
  const { t } = useTranslation('bots');
  const testRequest = useTestRequest(secret);
  const { closeView, requestClose, sheetProps } = useOneTimeSecretGuard(onDone);

  return (
    <AppScreen
      header={<ScreenHeader title={title} onClose={requestClose} />}
      footer={
        <BottomBar>
          <Button label={t('secret.saved')} onPress={closeView} />
        </BottomBar>
      }
    >
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Avatar kind="machine" icon="key-outline" size="lg" />
          <Text role="heading" variant="title" align="center" style={styles.text}>
            {botName}
          </Text>
          <Text variant="small" tone="secondary" align="center" style={styles.text}>
            {t('secret.instruction')}
          </Text>
        </View>
        <CodeBlock label={t('secret.label')} code={secret} copyLabel={t('secret.copy')} testID="bot-secret" />
        <Surface isPadded={false}>
          <ListRow
            icon="terminal-outline"
            title={t('secret.copyTestRequest')}
            trailing={<Icon name="copy-outline" tone="secondary" />}
            onPress={() => void copyText(testRequest)}
          />
        </Surface>
        {children}
      </ScreenScrollView>
      <ConfirmSheet
        {...sheetProps}
        title={t('secret.leave.title')}
        description={t('secret.leave.message')}
        confirmLabel={t('secret.leave.confirm')}
        cancelLabel={t('secret.leave.cancel')}
        confirmVariant="destructive"
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  text: { alignSelf: 'stretch' },
});

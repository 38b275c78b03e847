import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import type { IssuedCode } from '../../api/members';
import { useSession } from '../../hooks/session/useSession';
import { useOneTimeSecretGuard } from '../../hooks/useOneTimeSecretGuard';
import { maxFontScales, spacing } from '../../theme';
import { AppScreen } from '../layout/AppScreen';
import {
  Avatar,
  BottomBar,
  Button,
  ButtonRow,
  ConfirmSheet,
  copyText,
  Divider,
  ScreenHeader,
  ScreenScrollView,
  SectionLabel,
  showToast,
  Surface,
  Text,
} from '../ui';

interface InviteCodeViewProps {
  code: IssuedCode;
  /** Must unmount this view, which drops the only copy of the code. */
  onDone: () => void;
}

/** Replaces its screen's content and is no route, so that the code never enters the navigation state. */
export function InviteCodeView({ code, onDone }: InviteCodeViewProps) {
  const { t } = useTranslation(['members', 'common', 'entry', 'ui']);
  const { serverAddress } = useSession();
  const { closeView, requestClose, sheetProps } = useOneTimeSecretGuard(onDone);
  const instructions = t('code.shareText', {
    ...code,
    serverAddress,
    button: t('entry:signIn.useInviteCode'),
  });

  function shareInstructions() {
    return Share.share({ message: instructions }).catch(() =>
      showToast(t('code.shareFailed'), { tone: 'critical' }),
    );
  }

  return (
    <AppScreen
      header={<ScreenHeader title={t('entry:fields.inviteCode')} onClose={requestClose} />}
      footer={
        <BottomBar>
          <ButtonRow>
            <Button label={t('common:actions.done')} variant="secondary" onPress={closeView} />
            <Button label={t('code.share')} icon="share-outline" onPress={shareInstructions} />
          </ButtonRow>
        </BottomBar>
      }
    >
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Avatar name={code.displayName} size="lg" />
          <Text role="heading" variant="title" align="center" style={styles.text}>
            {code.displayName}
          </Text>
          <Text variant="small" tone="secondary" align="center" style={styles.text}>
            {t('code.instruction', { button: t('entry:signIn.useInviteCode') })}
          </Text>
        </View>
        <Surface>
          <View style={styles.detail}>
            <SectionLabel>{t('entry:fields.server')}</SectionLabel>
            <Text selectable>{serverAddress}</Text>
          </View>
          <View style={styles.detail}>
            <SectionLabel>{t('entry:fields.userId')}</SectionLabel>
            <Text selectable>{code.userId}</Text>
          </View>
          <Divider />
          <View style={styles.detail}>
            <SectionLabel>{t('entry:fields.inviteCode')}</SectionLabel>
            <Text
              variant="reading"
              selectable
              maxFontSizeMultiplier={maxFontScales.fixed}
              testID="invite-code"
            >
              {code.inviteCode}
            </Text>
          </View>
          <Button
            label={t('ui:clipboard.copy')}
            icon="copy-outline"
            variant="inverse"
            size="regular"
            onPress={() => copyText(instructions)}
          />
        </Surface>
        <Text variant="small" tone="secondary" align="center">
          {t('code.notice')}
        </Text>
      </ScreenScrollView>
      <ConfirmSheet
        {...sheetProps}
        title={t('code.leave.question')}
        description={t('code.leave.message')}
        confirmLabel={t('code.leave.confirm')}
        confirmVariant="destructive"
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  text: { alignSelf: 'stretch' },
  detail: { gap: spacing.xs },
});

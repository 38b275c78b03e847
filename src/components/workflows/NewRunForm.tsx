import { useTranslation } from 'react-i18next';

import type { Run } from '../../api/runs';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNewRunForm, type NewRunSource } from '../../hooks/workflows/useNewRunForm';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { AppScreen } from '../layout/AppScreen';
import { DiscardSheet } from '../layout/DiscardSheet';
import { Banner, BottomBar, Button, ScreenScrollView, showToast, SubmitBar } from '../ui';
import { AssigneeField } from './AssigneeField';
import { NewRunFields } from './NewRunFields';
import { RequestQuote } from './RequestQuote';

export function NewRunForm({ source }: { source: NewRunSource }) {
  const { t } = useTranslation('workflows');
  const navigation = useAppNavigation();
  const isSupervisor = useHasRole('supervisor');
  const { alarm, message, assigneeId } = source;
  const isForUser = assigneeId === useCurrentUser().id;
  const state = useNewRunForm(source, handleCreated);
  const { isPending, isSuccess, error } = state.creation;
  const { dirtyFields } = state.form.formState;
  const guard = useDiscardGuard(Boolean(dirtyFields.note || dirtyFields.asset));
  const existingRunId = isPending || isSuccess ? null : alarm?.runId;

  function openRun(runId: string) {
    guard.allowLeaving();
    navigation.replace('Run', { runId });
  }

  function handleCreated(run: Run) {
    if (isForUser) return openRun(run.id);
    guard.allowLeaving();
    navigation.goBack();
    showToast(t('newRun.assigned', { name: run.assigneeName }), { tone: 'ok' });
  }

  const footer = existingRunId ? (
    <BottomBar>
      <Banner tone="info" message={t('errors.alarm_has_open_run')} />
      <Button label={t('newRun.openExisting')} onPress={() => openRun(existingRunId)} />
    </BottomBar>
  ) : (
    <SubmitBar
      error={error && getErrorMessage(error)}
      label={t(isForUser ? 'newRun.start' : 'newRun.assign')}
      isBusy={isPending || isSuccess}
      onPress={state.submitForm}
    />
  );

  return (
    <AppScreen title={t('newRun.title')} dismissIcon="close" hidesAlarmStrip={Boolean(alarm)} footer={footer}>
      <ScreenScrollView>
        {message && (
          <RequestQuote authorName={message.senderName} text={message.body || (message.cardTitle ?? '')} />
        )}
        {alarm && (
          <Banner icon="notifications-outline" message={t('newRun.alarmHint', { chat: alarm.botName })} />
        )}
        {isSupervisor && <AssigneeField assigneeId={assigneeId} />}
        <NewRunFields source={source} state={state} />
      </ScreenScrollView>
      <DiscardSheet {...guard.sheetProps} />
    </AppScreen>
  );
}

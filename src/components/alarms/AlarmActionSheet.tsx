import { useForm } from 'react-hook-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { millisecondsInMinute } from 'date-fns/constants';

import { MAX_ALARM_COMMENT_LENGTH, type AlarmAction } from '../../api/alarms';
import { attemptAlarmAction } from '../../hooks/alarms/alarmActions';
import { useFormatter } from '../../utils/formatter';
import { getTrimmedLength } from '../../utils/getTrimmedLength';
import { ConfirmSheet, ControlledTextField, Field, SegmentedControl } from '../ui';

export type AlarmSheetKind = Exclude<AlarmAction['kind'], 'unshelve'>;

const SHELVE_DURATIONS_MINUTES = [30, 60, 240, 480];
const DEFAULT_SHELVE_DURATION_MINUTES = 60;

const fieldKinds = {
  acknowledge: 'optionalComment',
  escalate: 'optionalComment',
  comment: 'comment',
  shelve: 'reason',
  close: 'reason',
} as const satisfies Record<AlarmSheetKind, string>;

interface AlarmActionSheetProps {
  alarmId: string;
  kind: AlarmSheetKind;
  onClose: () => void;
}

/** Asks for the comment or reason of an action, and sends it. A failure keeps the sheet and its text. */
export function AlarmActionSheet({ alarmId, kind, onClose }: AlarmActionSheetProps) {
  const { t } = useTranslation('alarms');
  const { formatDuration } = useFormatter();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { comment: '' } });
  const [durationMinutes, setDurationMinutes] = useState(DEFAULT_SHELVE_DURATION_MINUTES);
  const [failure, setFailure] = useState<string | null>(null);
  const fieldKind = fieldKinds[kind];

  function validateComment(comment: string) {
    const length = getTrimmedLength(comment);
    if (length > MAX_ALARM_COMMENT_LENGTH) return t('fields.tooLong', { maximum: MAX_ALARM_COMMENT_LENGTH });
    return length > 0 || fieldKind === 'optionalComment' || t(`fields.missing.${fieldKind}`);
  }

  const submitForm = handleSubmit(async ({ comment }) => {
    const action = kind === 'shelve' ? { kind, comment, durationMinutes } : { kind, comment };
    const result = await attemptAlarmAction(alarmId, action);
    if (result === null) onClose();
    else setFailure(result);
  });

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      isDismissible={!formState.isDirty}
      title={t(`sheets.${kind}.title`)}
      description={t(`sheets.${kind}.description`)}
      confirmLabel={t(`sheets.${kind}.confirm`)}
      confirmVariant={kind === 'close' ? 'destructive' : 'inverse'}
      isBusy={formState.isSubmitting}
      error={failure ?? undefined}
      onConfirm={submitForm}
    >
      {kind === 'shelve' && (
        <Field label={t('fields.duration')}>
          <SegmentedControl
            label={t('fields.duration')}
            options={SHELVE_DURATIONS_MINUTES.map((value) => ({
              value,
              label: formatDuration(value * millisecondsInMinute),
            }))}
            value={durationMinutes}
            onChange={setDurationMinutes}
          />
        </Field>
      )}
      <ControlledTextField
        control={control}
        name="comment"
        rules={{ validate: validateComment }}
        label={t(`fields.${fieldKind}`)}
        multiline
      />
    </ConfirmSheet>
  );
}

import { useTranslation } from 'react-i18next';

import { restoreApiError } from '../../api/apiError';
import type { Run } from '../../api/runs';
import { showSaveFailure } from '../../hooks/workflows/showSaveFailure';
import { useRunProgress } from '../../hooks/workflows/useRunProgress';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { retryDelivery } from '../../sync/workflows/draftWorker';
import { needsUpload } from '../../utils/workflows/answers';
import { Banner, IconCaption } from '../ui';

/** Shows whether the user's answers are on the server or stored only on this phone. */
export function SyncStatus({ run }: { run: Run }) {
  const { t } = useTranslation(['workflows', 'chat', 'common']);
  const { draft, canAnswer, isWaitingToSync } = useRunProgress(run);
  if (!draft) return null;

  const answers = Object.values(draft.answers);
  const isSynced = answers.every((answer) => answer.isSynced);
  const photos = answers.flatMap((answer) => answer.photos);
  const pendingPhotos = photos.filter(needsUpload);
  const uploadCount = pendingPhotos.length;

  if (draft.error) {
    const reason = getErrorMessage(restoreApiError(draft.error));
    const retrySync = () => void retryDelivery(run.id).catch(showSaveFailure);
    return (
      <Banner
        tone="critical"
        message={t('sync.refused', { reason })}
        action={{ label: t('common:actions.retry'), onPress: retrySync }}
      />
    );
  }
  if (pendingPhotos.some(({ isOverUploadLimit }) => isOverUploadLimit)) {
    return <Banner tone="warning" message={t('chat:errors.upload_limit_reached')} />;
  }
  if (isWaitingToSync) {
    const uploads = uploadCount > 0 ? ` ${t('sync.uploading', { count: uploadCount })}` : '';
    return <Banner tone="info" icon="cloud-upload-outline" message={t('sync.waiting') + uploads} />;
  }
  if (!canAnswer) return isSynced ? null : <Banner tone="warning" message={t('sync.late')} />;
  if (answers.length === 0 || photos.some(({ isRefused }) => isRefused)) return null;
  return isSynced ? (
    <IconCaption icon="cloud-done-outline" text={t('sync.saved')} />
  ) : (
    <IconCaption icon="phone-portrait-outline" text={t('sync.savedLocally')} />
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { restoreApiError } from '../../api/apiError';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { QueuedMessage } from '../../stores/sendQueueStore';
import { retryMessage } from '../../sync/chat/sendQueue';
import { AttachmentGrid } from './AttachmentGrid';
import { Bubble } from './Bubble';
import { bubbleColumnStyles } from './PersonMessage';
import { QuoteLink } from './QuoteLink';
import { StatusLine } from './StatusLine';
import { UploadOverlay } from './UploadOverlay';

interface QueuedMessageProps {
  queued: QueuedMessage;
}

function getRefusalReason({ error }: QueuedMessage): string | undefined {
  if (!error || error.code === 'command_expired') return undefined;
  return getErrorMessage(restoreApiError(error));
}

function QueueStatus({ queued }: QueuedMessageProps) {
  const { t } = useTranslation('chat');

  if (queued.state === 'failed') {
    return (
      <StatusLine
        icon="alert-circle-outline"
        tone="critical"
        text={t('status.notSent')}
        isAnnounced
        detail={getRefusalReason(queued)}
        onRetry={() => retryMessage(queued)}
      />
    );
  }
  if (queued.isCommand && queued.state === 'unconfirmed') {
    return <StatusLine icon="help-circle-outline" tone="warning" text={t('status.mayHaveRun')} />;
  }
  return <StatusLine icon="time-outline" text={t('status.pending')} detail={getRefusalReason(queued)} />;
}

export function QueuedMessageView({ queued }: QueuedMessageProps) {
  const { openQueuedMenu } = useMessageActions();
  const handleLongPress = () => openQueuedMenu(queued);

  function renderOverlay(index: number) {
    const attachment = queued.attachments[index];
    return (
      attachment &&
      !attachment.uploaded && <UploadOverlay clientId={queued.clientId} media={attachment.local} />
    );
  }

  return (
    <View style={bubbleColumnStyles.own}>
      {queued.quote && <QuoteLink quote={queued.quote} />}
      <AttachmentGrid
        attachments={queued.attachments.map(({ local }) => local)}
        onLongPress={handleLongPress}
        renderOverlay={renderOverlay}
      />
      <Bubble body={queued.body} variant="queued" onLongPress={handleLongPress} />
      <QueueStatus queued={queued} />
    </View>
  );
}

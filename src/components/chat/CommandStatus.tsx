import { useTranslation } from 'react-i18next';

import type { Message, MessageCommand } from '../../api/messages';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useNow } from '../../hooks/useNow';
import { isOwnMessage } from '../../utils/chat/streamRows';
import { addressCommandTo } from '../../utils/chat/suggestions';
import { StatusLine } from './StatusLine';

/** The server's verdict normally arrives within this time after the deadline. */
const VERDICT_DELAY_MS = 3_000;

interface CommandStatusProps {
  message: Message;
  align: 'left' | 'right';
}

function WaitingStatus({ command, align }: { command: MessageCommand } & Pick<CommandStatusProps, 'align'>) {
  const { t } = useTranslation('chat');
  const isVerdictMissing = useNow() > Date.parse(command.expiresAt) + VERDICT_DELAY_MS;
  return isVerdictMissing ? (
    <StatusLine icon="help-circle-outline" tone="warning" text={t('status.mayHaveRun')} align={align} />
  ) : (
    <StatusLine text={t('status.waiting', { name: command.botName })} align={align} />
  );
}

/** The text that repeats the command for one bot, without running it again on the others. */
function getRetryBody({ body, commands }: Message, { botName }: MessageCommand): string | null {
  return commands.length === 1 ? body : addressCommandTo(body, botName);
}

/** One line for each bot that has not answered the message, or that reported a failure. */
export function CommandStatus({ message, align }: CommandStatusProps) {
  const { t } = useTranslation('chat');
  const { resendCommand } = useMessageActions();
  const isOwn = isOwnMessage(message, useCurrentUser().id);

  return message.commands.map((command) => {
    if (command.status === 'done') return null;
    if (command.status === 'sent') return <WaitingStatus key={command.id} command={command} align={align} />;

    const isTimeout = command.failureReason === 'timeout';
    const reason = t(isTimeout ? 'status.noResponse' : 'status.botError');
    const retryBody = isOwn ? getRetryBody(message, command) : null;
    return (
      <StatusLine
        key={command.id}
        icon="alert-circle-outline"
        tone="critical"
        text={message.commands.length > 1 ? `${command.botName}: ${reason}` : reason}
        detail={isTimeout && command.wasDelivered ? t('status.mayHaveRun') : undefined}
        align={align}
        onRetry={retryBody ? () => resendCommand(message, retryBody) : undefined}
      />
    );
  });
}

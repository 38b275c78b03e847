import { useTranslation } from 'react-i18next';

import {
  COMMAND_ANNOUNCEMENT_WINDOW_MS,
  COMMAND_RESULT_GRACE_MS,
  COMMAND_TIMEOUT_MS,
} from '../../api/commands';
import type { Message, MessageCommand } from '../../api/messages';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useNow } from '../../hooks/useNow';
import { isOwnMessage } from '../../utils/chat/isOwnMessage';
import { addressCommandTo } from '../../utils/chat/suggestions';
import { StatusLine } from './StatusLine';

interface CommandStatusProps {
  message: Message;
  align: 'left' | 'right';
}

interface BotStatusProps extends CommandStatusProps {
  command: MessageCommand;
}

function WaitingStatus({ command, align }: BotStatusProps) {
  const { t } = useTranslation('chat');
  const isResultOverdue = useNow() > Date.parse(command.expiresAt) + COMMAND_RESULT_GRACE_MS;
  return isResultOverdue ? (
    <StatusLine icon="help-circle-outline" tone="warning" text={t('status.mayHaveRun')} align={align} />
  ) : (
    <StatusLine text={t('status.waiting', { name: command.botName })} align={align} />
  );
}

/** The text that repeats the command for one bot, without running it again on the others. */
function getRetryBody({ body, commands }: Message, { botName }: MessageCommand): string | null {
  return commands.length === 1 ? body : addressCommandTo(body, botName);
}

function FailedStatus({ message, command, align }: BotStatusProps) {
  const { t } = useTranslation('chat');
  const { resendCommand } = useMessageActions();
  const isOwn = isOwnMessage(message, useCurrentUser().id);
  const ageMs = useNow(COMMAND_TIMEOUT_MS) - Date.parse(message.createdAt);
  const isTimeout = command.failureReason === 'timeout';
  const reason = t(isTimeout ? 'status.noResponse' : 'status.botError');
  const retryBody = isOwn ? getRetryBody(message, command) : null;

  return (
    <StatusLine
      icon="alert-circle-outline"
      tone="critical"
      text={message.commands.length > 1 ? `${command.botName}: ${reason}` : reason}
      detail={isTimeout && command.wasDelivered ? t('status.mayHaveRun') : undefined}
      align={align}
      isAnnounced={isOwn && ageMs < COMMAND_ANNOUNCEMENT_WINDOW_MS}
      onRetry={retryBody ? () => resendCommand(message, retryBody) : undefined}
    />
  );
}

/** One line for each bot that has not answered the message, or that reported a failure. */
export function CommandStatus(props: CommandStatusProps) {
  return props.message.commands.map((command) => {
    if (command.status === 'done') return null;
    const BotStatus = command.status === 'sent' ? WaitingStatus : FailedStatus;
    return <BotStatus key={command.id} {...props} command={command} />;
  });
}

import type { Logger } from 'pino';
import { runAction } from '../actions/run-action.js';
import type { Config } from '../config/config-schema.js';
import type { CommandReply, GatewayClient, PolledCommand } from '../gateway/index.js';
import type { TagTracker } from '../readings/tag-tracker.js';
import type { Source } from '../sources/source.js';
import { type ChatAnswer, createChatResponder } from './chat-responder.js';
import { TEXTS } from './texts.js';
import type { TrendHistory } from './trend-history.js';

interface HandlerOptions {
  config: Config;
  client: GatewayClient;
  source: Source;
  tracker: TagTracker;
  history: TrendHistory;
  logger: Logger;
}

export function createCommandHandler({ config, client, source, tracker, history, logger }: HandlerOptions) {
  const { tags, actions, card, language } = config;
  const getValue = (tagKey: string) => tracker.getState(tagKey)?.value ?? null;
  const responder = createChatResponder({ tags, language, history, getValue });

  const createReply = ({ body, showsCard }: ChatAnswer): CommandReply => ({
    status: 'done',
    body,
    cardKey: showsCard ? card.key : undefined,
  });

  return async function handleCommand(command: PolledCommand, deadlineMs: number): Promise<CommandReply> {
    if (command.kind === 'command') {
      return createReply(responder.answerCommand(command.command, command.arguments));
    }
    if (command.kind === 'mention') {
      // The name of a bot such as "Oil pump" is not part of the question, and an admin can change it.
      const mention = `@${(await client.getBot()).name}`.toLowerCase();
      return createReply(responder.answerQuestion(command.text.toLowerCase().replaceAll(mention, ' ')));
    }
    const { actionId, input, user } = command;
    const outcome =
      command.cardKey === card.key
        ? await runAction({ actionId, input, user, deadlineMs }, { actions, source, logger })
        : 'notListed';
    if (outcome === 'done') return { status: 'done' };
    return { status: 'failed', body: TEXTS[language].writeFailures[outcome] };
  };
}

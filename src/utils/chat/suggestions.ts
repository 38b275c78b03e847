import type { Bot } from '../../api/bots';
import type { ConversationMember } from '../../api/conversations';
import type { Role } from '../../api/ecosystems';
import { includesRole } from '../roles';
import { foldText } from '../textSearch';
import { getCommandParameters } from './getCommandParameters';
import { findMentions } from './textSegments';

const MAX_SUGGESTION_COUNT = 20;
const COMMAND_QUERY_PATTERN = /^\/(\S*)$/;
/** Names contain spaces, so the query runs from the "@" to the caret. */
const MENTION_QUERY_PATTERN = /(?<![\p{L}\p{N}])@([^@\n]{0,60})$/u;
const PLAIN_QUESTION_PATTERN = /^[^/@][^@]*\?$/;
const COMMAND_NAME_PATTERN = /^\/[\p{L}\p{N}_-]*(?![\p{L}\p{N}_@-])/u;

export interface Suggestion {
  key: string;
  kind: 'command' | 'bot' | 'person';
  title: string;
  /** A command's parameters. */
  usage?: string;
  description: string;
  /** The composer's whole text once this suggestion is chosen. */
  completedText: string;
}

export interface Participants {
  /** Without the user. */
  people: readonly ConversationMember[];
  /** The conversation's active bots. */
  bots: readonly Bot[];
  /** The active bot whose own chat this is. */
  ownerBot?: Bot;
  /** False only if the conversation is known to have no bot. */
  mayHaveBot: boolean;
}

function matchesWordStart(name: string, query: string): boolean {
  return ` ${foldText(name)}`.includes(` ${foldText(query)}`);
}

function suggestCommands(query: string, suffix: string, bots: readonly Bot[], role: Role): Suggestion[] {
  return bots.flatMap((bot) =>
    bot.commands.flatMap(({ name, usage, description, minRole }) => {
      const title = bots.length > 1 ? `/${name}@${bot.name}` : `/${name}`;
      if (!includesRole(role, minRole) || !foldText(title).startsWith(`/${foldText(query)}`)) return [];
      const completedText = `${title} ${suffix}`;
      return {
        key: title,
        kind: 'command',
        title,
        usage: getCommandParameters({ name, usage }) || undefined,
        description,
        completedText,
      };
    }),
  );
}

function suggestMentions(query: string, prefix: string, suffix: string, { bots, people }: Participants) {
  const candidates: Omit<Suggestion, 'completedText'>[] = [
    ...bots.map(({ id, name, description }) => ({ key: id, kind: 'bot', title: name, description }) as const),
    ...people.map(
      ({ userId, displayName, profile }) =>
        ({ key: userId, kind: 'person', title: displayName, description: profile ?? '' }) as const,
    ),
  ];
  return candidates
    .filter(({ title }) => !query.startsWith(' ') && matchesWordStart(title, query))
    .map((candidate) => ({ ...candidate, completedText: `${prefix}@${candidate.title} ${suffix}` }));
}

/** Completes a command at the start of the text, or a mention that ends at the caret. */
export function getSuggestions(text: string, caretIndex: number, participants: Participants, role: Role) {
  const beforeCaret = text.slice(0, caretIndex);
  const suffix = text.slice(caretIndex).replace(/^ /, '');
  const commandQuery = COMMAND_QUERY_PATTERN.exec(beforeCaret)?.[1];
  if (commandQuery !== undefined) return suggestCommands(commandQuery, suffix, participants.bots, role);

  const match = MENTION_QUERY_PATTERN.exec(beforeCaret);
  if (!match) return [];
  const suggestions = suggestMentions(match[1] ?? '', text.slice(0, match.index), suffix, participants);
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}

/** A bot receives only commands and mentions, so a plain question in its own chat would get no answer. */
export function suggestAskingBot(body: string, bot: Bot | undefined, description: string): Suggestion[] {
  if (!bot || !PLAIN_QUESTION_PATTERN.test(body)) return [];
  const title = `@${bot.name}`;
  return [{ key: bot.id, kind: 'bot', title, description, completedText: `${title} ${body}` }];
}

export function addressesBot(body: string, bots: readonly Bot[]): boolean {
  return body.startsWith('/') || findMentions(body, bots).length > 0;
}

/** Narrows a command that went to all bots to one of them. Returns null for any other text. */
export function addressCommandTo(body: string, botName: string): string | null {
  const command = COMMAND_NAME_PATTERN.exec(body)?.[0];
  return command ? `${command}@${botName}${body.slice(command.length)}` : null;
}

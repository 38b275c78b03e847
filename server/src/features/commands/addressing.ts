import { COMMAND_NAME_CHARACTERS } from '../bots/schemas.js';

const COMMAND_PATTERN = new RegExp(`^/([${COMMAND_NAME_CHARACTERS}]*)(.*)$`, 'su');
/** An "@" after a letter or digit belongs to an e-mail address. */
const MENTION_START_PATTERN = /(?<![\p{L}\p{N}_])@/gu;
const NAME_CONTINUATION_PATTERN = /^[-.]?[\p{L}\p{N}_]/u;

interface Named {
  name: string;
}

export interface ParsedCommand<Bot> {
  /** In lowercase and without the slash. */
  name: string;
  arguments: string;
  recipients: Bot[];
}

/** Returns the bot with the longest whole name that `text` starts with, ignoring case. */
function findBotAtStart<Bot extends Named>(text: string, bots: Bot[]): Bot | undefined {
  return bots
    .filter(({ name }) => text.slice(0, name.length).toLowerCase() === name.toLowerCase())
    .filter(({ name }) => !NAME_CONTINUATION_PATTERN.test(text.slice(name.length)))
    .sort((first, second) => second.name.length - first.name.length)[0];
}

/** Parses `/name arguments`, `/name@Bot arguments` and `@Bot /name arguments`. Other text gives null. */
export function parseCommand<Bot extends Named>(text: string, bots: Bot[]): ParsedCommand<Bot> | null {
  const leadingBot = text.startsWith('@') ? findBotAtStart(text.slice(1), bots) : undefined;
  if (leadingBot) return parseCommand(text.slice(1 + leadingBot.name.length).trimStart(), [leadingBot]);

  const [, typedName, remainder] = COMMAND_PATTERN.exec(text) ?? [];
  if (typedName === undefined || remainder === undefined) return null;
  const name = typedName.toLowerCase();
  if (!remainder.startsWith('@')) return { name, arguments: remainder.trim(), recipients: bots };

  const bot = findBotAtStart(remainder.slice(1), bots);
  if (!bot) return { name, arguments: '', recipients: [] };
  return { name, arguments: remainder.slice(1 + bot.name.length).trim(), recipients: [bot] };
}

export function findMentionedBots<Bot extends Named>(text: string, bots: Bot[]): Bot[] {
  const mentionedBots = [...text.matchAll(MENTION_START_PATTERN)].flatMap(
    ({ index }) => findBotAtStart(text.slice(index + 1), bots) ?? [],
  );
  return [...new Set(mentionedBots)];
}

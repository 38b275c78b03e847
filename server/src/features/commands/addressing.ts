import { COMMAND_NAME_CHARACTERS } from '../bots/schemas.js';
import { findNameAtStart } from '../messages/mentions.js';

const COMMAND_PATTERN = new RegExp(`^/([${COMMAND_NAME_CHARACTERS}]*)(.*)$`, 'su');

interface Named {
  name: string;
}

export interface ParsedCommand<Bot> {
  /** In lowercase and without the slash. */
  name: string;
  arguments: string;
  recipients: Bot[];
}

/** Parses `/name arguments`, `/name@Bot arguments` and `@Bot /name arguments`. Other text gives null. */
export function parseCommand<Bot extends Named>(text: string, bots: Bot[]): ParsedCommand<Bot> | null {
  const leadingBot = text.startsWith('@') ? findNameAtStart(text.slice(1), bots) : undefined;
  if (leadingBot) return parseCommand(text.slice(1 + leadingBot.name.length).trimStart(), [leadingBot]);

  const [, typedName, remainder] = COMMAND_PATTERN.exec(text) ?? [];
  if (typedName === undefined || remainder === undefined) return null;
  const name = typedName.toLowerCase();
  if (!remainder.startsWith('@')) return { name, arguments: remainder.trim(), recipients: bots };

  const bot = findNameAtStart(remainder.slice(1), bots);
  if (!bot) return { name, arguments: '', recipients: [] };
  return { name, arguments: remainder.slice(1 + bot.name.length).trim(), recipients: [bot] };
}

import type { Bot } from '../../api/bots';

/** A bot's `usage` is either the parameters alone ("<speed>") or the whole form ("/set <speed>"). */
export function getCommandParameters({
  name,
  usage,
}: Pick<Bot['commands'][number], 'name' | 'usage'>): string {
  return (usage?.startsWith(`/${name}`) ? usage.slice(name.length + 1) : (usage ?? '')).trim();
}

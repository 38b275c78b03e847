/** Returns two letters for an avatar: "Maya Okafor" gives "MO", "Line 3" gives "L3", "Utilities" gives "UT". */
export function getInitials(name: string): string {
  const words = name.normalize().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  const [firstLetter = '?', secondLetter = ''] = Array.from(words[0] ?? '');
  const [lastWordLetter] = Array.from(words.slice(1).at(-1) ?? '');
  return (firstLetter + (lastWordLetter ?? secondLetter)).toUpperCase();
}

import type { Sample } from '../source.js';
import { decodeWords, getWordCount } from './register-codec.js';
import type { RegisterAddress } from './register-number.js';
import type { ModbusTag } from './schema.js';

const MAX_REGISTERS_PER_READ = 125;

export interface ReadBlock extends RegisterAddress {
  length: number;
  tags: ModbusTag[];
}

/** Merges adjacent tags into one request. A gap is never bridged, since devices refuse unmapped addresses. */
export function planReadBlocks(tags: ModbusTag[]): ReadBlock[] {
  const sortedTags = tags.toSorted(
    (a, b) => a.register.table.localeCompare(b.register.table) || a.register.address - b.register.address,
  );
  const blocks: ReadBlock[] = [];
  for (const tag of sortedTags) {
    const { table, address } = tag.register;
    const endAddress = address + getWordCount(tag.dataType);
    const block = blocks.at(-1);
    const isAdjacent = block?.table === table && address <= block.address + block.length;
    if (isAdjacent && endAddress - block.address <= MAX_REGISTERS_PER_READ) {
      block.length = Math.max(block.length, endAddress - block.address);
      block.tags.push(tag);
    } else {
      blocks.push({ table, address, length: endAddress - address, tags: [tag] });
    }
  }
  return blocks;
}

/** `data` holds one number per register, or 0 or 1 per coil. */
export function decodeBlock(block: ReadBlock, data: number[]): Sample[] {
  return block.tags.map(({ key, register, dataType, wordOrder, bit }) => {
    const index = register.address - block.address;
    if (dataType === 'boolean') return { tagKey: key, value: data[index] === 1 };
    const value = decodeWords(data.slice(index, index + getWordCount(dataType)), dataType, wordOrder);
    return { tagKey: key, value: bit === undefined ? value : ((value >> bit) & 1) === 1 };
  });
}

import { appendFile, rename, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRowSplitter } from '../src/sources/csv/row-splitter.js';
import { createConfig, createTemporaryDirectory } from './support/config.js';
import { runSource } from './support/run-source.js';

const TAGS = [
  { key: 'oil', column: 'Oil °C' },
  { key: 'parts', column: 'Parts' },
];
const HEADER = 'Time,Oil °C,Parts\n';
const GERMAN_SETTINGS = { delimiter: ';', decimalMark: ',' };
const HOUR_MS = 3_600_000;

/** Follows a file that was last written an hour ago. */
async function followFile(content, settings = {}) {
  const filePath = path.join(createTemporaryDirectory(), 'log.csv');
  await writeFile(filePath, content);
  await utimes(filePath, new Date(), new Date(Date.now() - HOUR_MS));
  const connection = { path: filePath, decimalMark: '.', pollIntervalSeconds: 0.05, ...settings };
  const source = await runSource(createConfig({ source: 'csv', connection, tags: TAGS }));
  await expect.poll(() => source.samples.length + source.disconnectReasons.length).toBeGreaterThan(0);
  return { ...source, filePath };
}

test.each([
  ['a clean file', `${HEADER}06:00,81.5,12\n`],
  ['a byte-order mark and CRLF', '\ufeffOil °C,Parts\r\n81.5,12\r\n'],
  ['empty rows', `\n${HEADER},,\n06:00,81.5,12\n\n,,\n`],
  ['a title above the header', `sep=,\nPress 7 log,,\n\n${HEADER}06:00,81.5,12\n`],
  ['other letter case and padding', ' PARTS , oil  °c\n 12 , 81.5\n'],
  ['quoted cells with line breaks', '"Oil\n°C","Note","Parts"\n"81.5","new\n""die""","12"\n'],
  ['a header repeated in another order', `${HEADER}06:00,70,1\nParts,Oil °C\n12,81.5\n`],
  ['a row of totals at the end', `${HEADER}06:00,81.5,12\nTotal,999,99\n`],
  ['a DOS end-of-file mark', `${HEADER}06:00,81.5,12\r\n\x1a`],
  ['semicolons and decimal commas', 'Oil °C;Parts\n81,5;12;\n', GERMAN_SETTINGS],
  ['Windows-1252', Buffer.from(`${HEADER}06:00,81.5,12\n`, 'latin1'), { encoding: 'windows-1252' }],
  ['UTF-16', Buffer.from(`\ufeff${HEADER}06:00,81.5,12\n`, 'utf16le'), { encoding: 'utf-16' }],
  ['no final line break, if allowed', `${HEADER}06:00,81.5,12`, { readUnterminatedLine: true }],
])('reads %s', async (_name, content, settings = {}) => {
  const source = await followFile(content, settings);

  expect(source.getLatestValues()).toEqual({ oil: 81.5, parts: 12 });
});

test.each([
  ['another delimiter', 'Oil °C;Parts\n81,5;12\n', 'connection.delimiter'],
  ['another encoding', Buffer.from(`${HEADER}06:00,81.5,12\n`, 'latin1'), 'connection.encoding'],
  ['a missing column', 'Time,Parts\n06:00,12\n', 'No row has the columns ["Oil °C"]'],
  ['a duplicate column', 'Oil °C,Parts,Parts\n81.5,12,13\n', 'more than one column "parts"'],
])('%s is named as the cause', async (_name, content, expectedMessage) => {
  const source = await followFile(content);

  expect(source.disconnectReasons[0]).toContain(expectedMessage);
});

test.each([
  ['quoted', `${HEADER}06:00,"81,5",12\n`, 'connection.decimalMark'],
  ['unquoted', `${HEADER}06:00,81,5,12\n`, 'the row has 4 cells and the header has 3'],
])('an unexpected %s decimal comma is not misread', async (_name, content, expectedMessage) => {
  const source = await followFile(content);

  expect(source.getLatestValues().oil).toContain(expectedMessage);
});

test('of the existing rows only the last is read, with the age of the file', async () => {
  const source = await followFile(`${HEADER}06:00,70,1\n06:01,71,2\n`);

  expect(source.listValues('oil')).toEqual([71]);
  expect(source.samples[0].ageMs).toBeGreaterThan(HOUR_MS - 1000);
});

test('every appended row is read', async () => {
  const source = await followFile(`${HEADER}06:00,70,1\n`);

  await appendFile(source.filePath, '06:01,95,2\n06:02,72,3\n');

  await expect.poll(() => source.listValues('oil')).toEqual([70, 95, 72]);
});

test('a cell that is only partly written is not read', async () => {
  const source = await followFile(`${HEADER}06:00,70,12`);
  expect(source.getLatestValues().parts).toContain('connection.readUnterminatedLine');

  await appendFile(source.filePath, '84\n');

  await expect.poll(() => source.listValues('parts')).toEqual([1284]);
});

test('a row is not read again when its line break arrives with the next row', async () => {
  const source = await followFile(`${HEADER}06:00,70,1`, { readUnterminatedLine: true });

  await appendFile(source.filePath, '\r\n06:01,71,2');

  await expect.poll(() => source.listValues('oil')).toEqual([70, 71]);
});

test.each([
  ['the same length', `${HEADER}06:01,71,2\n`],
  ['more content', 'Parts,Comment of the shift,Oil °C\n2,none,71\n'],
  ['less content', 'Parts,Oil °C\n2,71\n'],
])('a file rewritten in place with %s is read from its start', async (_name, content) => {
  const source = await followFile(`${HEADER}06:00,70,1\n`);

  await writeFile(source.filePath, content);

  await expect.poll(() => source.listValues('oil')).toEqual([70, 71]);
});

test('a rotated file is followed under its name', async () => {
  const source = await followFile(`${HEADER}06:00,70,1\n`);

  await rename(source.filePath, `${source.filePath}.1`);
  await writeFile(source.filePath, `${HEADER}06:01,71,2\n`);

  await expect.poll(source.getLatestValues).toEqual({ oil: 71, parts: 2 });
});

test('rows do not depend on where the bytes are divided', () => {
  const bytes = Buffer.from('\ufeffÖl,Note\r\n81.5,"a,\r\n""b"""\r\n\r\n82,c\r\n');
  const property = fc.property(fc.array(fc.nat(bytes.length)), (offsets) => {
    const splitter = createRowSplitter({ delimiter: ',', encoding: 'utf-8' });
    const boundaries = [0, ...offsets.sort((a, b) => a - b)];
    const rows = boundaries.flatMap((start, index) =>
      splitter.appendChunk(bytes.subarray(start, boundaries[index + 1])),
    );
    expect(rows).toEqual([
      ['Öl', 'Note'],
      ['81.5', 'a,\r\n"b"'],
      ['82', 'c'],
    ]);
  });

  fc.assert(property, { seed: 1 });
});

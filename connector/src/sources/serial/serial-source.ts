import { once } from 'node:events';
import iconv from 'iconv-lite';
import { SerialPort } from 'serialport';
import type { SourceConfig } from '../../config/config-schema.js';
import type { Source } from '../source.js';
import { createLineSplitter, parseLine } from './parse-lines.js';

/** Text that arrives this soon after opening may be the end of a line: "3.5" of "23.5". */
const LINE_START_SILENCE_MS = 500;

export function createSerialSource({ connection, tags }: SourceConfig<'serial'>): Source {
  const { path, baudRate, dataBits, stopBits, parity } = connection;

  return {
    silenceTimeoutMs: connection.silenceTimeoutSeconds * 1000,

    async run(onSample, signal) {
      const port = new SerialPort({ path, baudRate, dataBits, stopBits, parity });
      await once(port, 'open');
      const openedAtMs = performance.now();
      const decoder = iconv.getDecoder(connection.encoding);
      const splitLines = createLineSplitter();
      let isAtLineStart: boolean | undefined;

      function handleData(chunk: Buffer): void {
        isAtLineStart ??= performance.now() - openedAtMs > LINE_START_SILENCE_MS;
        for (const line of splitLines(decoder.write(chunk))) {
          if (isAtLineStart) parseLine(line, tags, connection).forEach((sample) => onSample(sample));
          isAtLineStart = true;
        }
      }

      port.on('data', (chunk: Buffer) => {
        try {
          handleData(chunk);
        } catch (error) {
          port.emit('error', error);
        }
      });
      try {
        await once(port, 'close', { signal });
        throw new Error(`Serial port ${path} was disconnected`);
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        port.removeAllListeners('data');
        await new Promise((resolve) => port.close(resolve));
      }
    },
  };
}

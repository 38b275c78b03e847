import { once } from 'node:events';
import iconv from 'iconv-lite';
import { SerialPort } from 'serialport';
import type { SourceConfig } from '../../config/config-schema.js';
import type { Source } from '../source.js';
import { createLineSplitter, parseLine } from './parse-lines.js';

const PROBE_INTERVAL_MS = 1_000;

export function createSerialSource({ connection, tags }: SourceConfig<'serial'>): Source {
  const { path, baudRate, dataBits, stopBits, parity } = connection;

  return {
    silenceTimeoutMs: connection.silenceTimeoutSeconds * 1000,

    async run(onSample, signal) {
      const port = new SerialPort({ path, baudRate, dataBits, stopBits, parity });
      await once(port, 'open');
      const decoder = iconv.getDecoder(connection.encoding);
      const splitLines = createLineSplitter();

      port.on('data', (chunk: Buffer) => {
        try {
          const lines = splitLines(decoder.write(chunk));
          lines.flatMap((line) => parseLine(line, tags, connection)).forEach((sample) => onSample(sample));
        } catch (error) {
          port.emit('error', error);
        }
      });
      // If the device disappears between two reads, serialport retries the empty read forever and never closes.
      // Draining fails on such a port.
      const probeTimer = setInterval(() => {
        port.drain((error) => {
          if (error && port.isOpen) port.close(() => {});
        });
      }, PROBE_INTERVAL_MS);
      try {
        await once(port, 'close', { signal });
        throw new Error(`Serial port ${path} was disconnected`);
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        clearInterval(probeTimer);
        port.removeAllListeners('data');
        await new Promise((resolve) => port.close(resolve));
      }
    },
  };
}

import { Mutex } from 'async-mutex';
import { getErrorMessage } from '../../utils/errors.js';
import { sleep } from '../../utils/timing.js';
import { assertBeforeDeadline, type Sample, type Source, WriteRefusedError } from '../source.js';
import {
  getExceptionCode,
  type ModbusClient,
  type ModbusConfig,
  openModbusConnection,
  readBlock,
  writeData,
} from './modbus-client.js';
import { decodeBlock, planReadBlocks, type ReadBlock } from './read-blocks.js';
import { encodeWriteValue } from './schema.js';

/** Illegal function, address and value, and device busy. After any other exception a write may have run. */
const REFUSAL_EXCEPTION_CODES = [1, 2, 3, 6];

export function createModbusSource(config: ModbusConfig): Source {
  const { pollIntervalSeconds, requestTimeoutSeconds } = config.connection;
  const blocks = planReadBlocks(config.tags);
  const busMutex = new Mutex();
  let activeClient: ModbusClient | null = null;
  let isReconnecting = false;

  /**
   * RTU responses carry no request ID, so requests run one at a time. After a timeout the connection is
   * not used again: the late response would be taken for the response to the next request.
   */
  function runRequest<Result>(request: (client: ModbusClient) => Promise<Result>): Promise<Result> {
    return busMutex.runExclusive(async () => {
      if (!activeClient?.isOpen) throw new WriteRefusedError('notConnected', 'The connection is closed');
      try {
        return await request(activeClient);
      } catch (error) {
        if (error instanceof WriteRefusedError || getExceptionCode(error) !== null) throw error;
        activeClient = null;
        throw new Error(`No valid response from unit ${config.connection.unitId}`, { cause: error });
      }
    });
  }

  async function readSamples(block: ReadBlock): Promise<Sample[]> {
    try {
      return decodeBlock(block, await runRequest((client) => readBlock(client, block)));
    } catch (error) {
      if (getExceptionCode(error) === null) throw error;
      if (block.tags.length === 1) {
        return block.tags.map((tag) => ({ tagKey: tag.key, failureReason: getErrorMessage(error) }));
      }
    }
    // One refused address must not fail the other tags of its block.
    const samples: Sample[] = [];
    for (const tagBlock of block.tags.flatMap((tag) => planReadBlocks([tag]))) {
      samples.push(...(await readSamples(tagBlock)));
    }
    return samples;
  }

  return {
    silenceTimeoutMs: (pollIntervalSeconds + requestTimeoutSeconds * (config.tags.length + 1)) * 1000,

    async run(onSample, signal) {
      // Opening a serial port discards its input, so a late response must have arrived by then.
      if (config.source === 'modbus-rtu' && isReconnecting) await sleep(requestTimeoutSeconds * 1000, signal);
      isReconnecting = true;
      const connection = await openModbusConnection(config);
      activeClient = connection.client;
      try {
        while (!signal.aborted) {
          for (const block of blocks) (await readSamples(block)).forEach((sample) => onSample(sample));
          await sleep(pollIntervalSeconds * 1000, signal);
        }
      } finally {
        await busMutex.runExclusive(() => {
          activeClient = null;
          return connection.close();
        });
      }
    },

    async write(request) {
      const target = config.actions.find((action) => action.id === request.actionId)?.write;
      const data = target ? encodeWriteValue(request.value, target) : null;
      if (!target || data === null) {
        throw new WriteRefusedError(
          'invalidValue',
          `Action ${request.actionId} cannot write ${request.value}`,
        );
      }
      try {
        await runRequest((client) => {
          assertBeforeDeadline(request);
          return writeData(client, target.register.address, data);
        });
      } catch (error) {
        if (!REFUSAL_EXCEPTION_CODES.includes(getExceptionCode(error) ?? 0)) throw error;
        throw new WriteRefusedError('rejectedByMachine', getErrorMessage(error), { cause: error });
      }
    },
  };
}

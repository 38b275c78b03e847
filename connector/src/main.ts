import { InvalidArgumentError, program } from 'commander';
import { checkConfig } from './cli/check-config.js';
import { createLogger } from './cli/create-logger.js';
import { ConfigError } from './config/config-error.js';
import { loadConfig } from './config/load-config.js';
import { runConnector } from './run-connector.js';
import { createSource } from './sources/create-source.js';

/** EX_CONFIG of sysexits.h. The example systemd unit does not restart after it. */
const CONFIG_ERROR_EXIT_CODE = 78;
const DEFAULT_CHECK_TIMEOUT_SECONDS = 15;

function parseSeconds(text: string): number {
  const seconds = Number(text);
  if (!(seconds > 0 && seconds <= 3600))
    throw new InvalidArgumentError('Expected more than 0 and at most 3600 seconds.');
  return seconds;
}

program.name('shiftwire-connector').description('Connects one machine to a Shiftwire bot.');

program
  .command('check-config')
  .description('validate the file, read each tag once and print the values')
  .argument('<file>', 'the YAML configuration')
  .option('--timeout <seconds>', 'how long to wait for values', parseSeconds, DEFAULT_CHECK_TIMEOUT_SECONDS)
  .action(async (filePath: string, { timeout }: { timeout: number }) => {
    const config = await loadConfig(filePath);
    const { isOk, report } = await checkConfig(
      config,
      await createSource(config, process.env),
      timeout * 1000,
    );
    console.log(report);
    process.exitCode = isOk ? 0 : 1;
  });

program
  .command('run')
  .description('send readings and answer commands until stopped')
  .argument('<file>', 'the YAML configuration')
  .action(async (filePath: string) => {
    const controller = new AbortController();
    for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => controller.abort());
    await runConnector(await loadConfig(filePath), {
      environment: process.env,
      logger: createLogger(process.env),
      signal: controller.signal,
    });
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = CONFIG_ERROR_EXIT_CODE;
}

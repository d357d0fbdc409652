import { readConfig } from './config';
import { startServer } from './start';

async function main() {
  const config = readConfig(process.env);
  const { port, close } = await startServer(config, console.error);
  console.log(`Serving http://${config.HOST}:${port}/rates`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void close());
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

import { parseConfig } from './config.js';
import { createShareServer } from './shareServer.js';

try {
  const config = parseConfig(process.env);
  const server = await createShareServer(config);
  // `close` lets requests in progress finish, then ends the database pool.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
  await server.listen({ host: config.HOST, port: config.PORT });
} catch (error) {
  console.error(`The share server could not start.\n${error.message}`);
  process.exit(1);
}

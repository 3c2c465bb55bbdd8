import { createPostgresDatabase } from '../../../server/testing/databases.js';
import { startDemoProcess } from '../../../server/testing/process.js';

/** One demo server for every test file, at the address that a phone build would be given. */
export default async function startServer() {
  const database = process.env.TEST_DATABASE_URL && (await createPostgresDatabase());
  const server = await startDemoProcess(
    ...(database ? ['--database', database.url] : ['--memory']),
  );
  process.env.EXPO_PUBLIC_API_URL = server.url;
  globalThis.stopServer = async () => {
    await server.stop();
    if (database) await database.drop();
  };
}

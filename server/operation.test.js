import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { startDatabaseProxy } from '../dev/testing/databaseProxy.js';
import { createSampleWeld } from '../dev/testing/sampleWelds.js';
import { createTestDatabase, startTestServer } from '../dev/testing/shareServerFixtures.js';
import { encodeCouponFile } from '../src/common/coupon-file/couponFile.js';
import { createShareClient } from '../src/common/services/shareClient.js';

const CLASS_SIZE = 30;

let database;
let openResources;

beforeEach(async () => {
  database = await createTestDatabase();
  openResources = [];
});

afterEach(async () => {
  await Promise.all(openResources.map((resource) => resource.close()));
  await database.dropSchema();
});

/** Each `index` gives different bytes. */
function createCouponFile(index = 0) {
  const createdAt = new Date(Date.UTC(2027, 0, 1 + index)).toISOString();
  return encodeCouponFile(createSampleWeld({ createdAt }));
}

async function startInstance(environment) {
  const server = await startTestServer({ DATABASE_URL: database.url, ...environment });
  openResources.push(server);
  return { ...server, ...createShareClient(server.url) };
}

const encodeBase64 = (bytes) => Buffer.from(bytes).toString('base64');

test('thirty concurrent uploads across two instances are all retrievable from the other instance', async () => {
  const instances = await Promise.all([startInstance(), startInstance()]);
  const files = Array.from({ length: CLASS_SIZE }, (_, index) => createCouponFile(index));
  const downloads = await Promise.all(
    files.map(async (file, index) => {
      const { id } = await instances[index % 2].uploadCoupon(file);
      return instances[(index + 1) % 2].downloadCoupon(id);
    }),
  );
  expect(downloads.map(encodeBase64)).toEqual(files.map(encodeBase64));
});

test('concurrent retries of one upload store one copy', async () => {
  const instances = await Promise.all([startInstance(), startInstance()]);
  await Promise.all(
    [...instances, ...instances].map((instance) => instance.uploadCoupon(createCouponFile())),
  );
  expect(await database.queryRows('SELECT id FROM coupons')).toHaveLength(1);
});

test('a link survives a restart', async () => {
  const firstInstance = await startInstance();
  const { id } = await firstInstance.uploadCoupon(createCouponFile());
  await firstInstance.close();
  const download = await (await startInstance()).downloadCoupon(id);
  expect(encodeBase64(download)).toBe(encodeBase64(createCouponFile()));
});

test('links use PUBLIC_URL when it is set', async () => {
  const instance = await startInstance({ PUBLIC_URL: 'https://share.hoodtime.example/' });
  const { id, url } = await instance.uploadCoupon(createCouponFile());
  expect(url).toBe(`https://share.hoodtime.example/c/${id}`);
});

test('an upload past the rate limit is refused', async () => {
  const instance = await startInstance({ UPLOADS_PER_MINUTE: '1' });
  await instance.uploadCoupon(createCouponFile());
  await expect(instance.uploadCoupon(createCouponFile())).rejects.toMatchObject({ kind: 'rate_limited' });
});

describe.each([
  ['before the server starts', false],
  ['while the server runs', true],
])('when the database goes down %s', (_, isReachableAtStart) => {
  let proxy;
  let instance;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(database.url);
    openResources.push(proxy);
    proxy.setReachable(isReachableAtStart);
    instance = await startInstance({ DATABASE_URL: proxy.url });
    proxy.setReachable(false);
  });

  test.each(['/health', `/coupons/${'0'.repeat(32)}`, `/c/${'0'.repeat(32)}`])(
    '%s answers 503',
    async (path) => {
      expect((await instance.injectRequest(path)).statusCode).toBe(503);
    },
  );

  test('the server recovers once the database is back', async () => {
    await instance.injectRequest('/health');
    proxy.setReachable(true);
    await expect(instance.uploadCoupon(createCouponFile())).resolves.toHaveProperty('id');
  });
});

describe('the server command', () => {
  test('names DATABASE_URL when it is missing', () => {
    const result = spawnSync(process.execPath, ['server/index.js'], { env: {}, encoding: 'utf8' });
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('DATABASE_URL: Required') });
  });

  test('exits with status 0 on SIGTERM', async () => {
    const env = { ...process.env, DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0' };
    const serverProcess = spawn(process.execPath, ['server/index.js'], { env });
    await once(serverProcess.stdout, 'data');
    serverProcess.kill('SIGTERM');
    const [exitCode] = await once(serverProcess, 'exit');
    expect(exitCode).toBe(0);
  });
});

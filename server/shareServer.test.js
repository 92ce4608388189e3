import * as fc from 'fast-check';
import { createScriptedWeld } from '../dev/scripted-welder/scriptedWeld.js';
import { testShareClientContract } from '../dev/testing/shareClientContract.js';
import { createTestDatabase, startTestServer } from '../dev/testing/shareServerFixtures.js';
import { encodeCouponFile, MAX_COUPON_FILE_BYTES } from '../src/common/coupon-file/couponFile.js';
import { SHORT_DISCLAIMER } from '../src/common/disclaimer.js';
import { createShareClient } from '../src/common/services/shareClient.js';

const COUPON_FILE = encodeCouponFile(createScriptedWeld({ joint: 'lap', thicknessIn: 0.125 }));
const APP_LINK_ENVIRONMENT = { IOS_APP_ID: 'TEAM.app.hoodtime', ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD' };

let database;
let server;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startTestServer({ DATABASE_URL: database.url, ...APP_LINK_ENVIRONMENT });
});

afterAll(async () => {
  await server.close();
  await database.dropSchema();
});

function putFile(bytes, contentType = 'application/octet-stream') {
  const headers = { 'Content-Type': contentType };
  return server.injectRequest({ method: 'PUT', url: '/coupons', headers, payload: Buffer.from(bytes) });
}

describe('the real ShareClient', () => testShareClientContract(() => createShareClient(server.url)));

describe('uploads', () => {
  test.each([
    ['an empty file', new Uint8Array(0), 422, 'not_a_coupon'],
    ['text', Buffer.from('This is not a coupon file at all'), 422, 'not_a_coupon'],
    ['a truncated file', COUPON_FILE.subarray(0, -20), 422, 'damaged'],
    ['a file over 5 MB', new Uint8Array(MAX_COUPON_FILE_BYTES + 1), 413, 'too_large'],
  ])('refuses %s and names the cause', async (_, bytes, expectedStatus, expectedKind) => {
    const response = await putFile(bytes);
    expect([response.statusCode, response.json().error]).toEqual([expectedStatus, expectedKind]);
  });

  test('another content type is told which one to use', async () => {
    expect((await putFile(COUPON_FILE, 'text/plain')).json().message).toContain('application/octet-stream');
  });

  test('a truncated or mutated file always gets a 4xx', async () => {
    const indexArbitrary = fc.nat(COUPON_FILE.length - 1);
    const fileArbitrary = fc.oneof(
      indexArbitrary.map((index) => COUPON_FILE.subarray(0, index)),
      indexArbitrary.map((index) => COUPON_FILE.map((byte, offset) => (offset >= index ? ~byte : byte))),
    );
    const property = fc.asyncProperty(fileArbitrary, async (bytes) => {
      expect([413, 422]).toContain((await putFile(bytes)).statusCode);
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test('requests are not logged, so no address is', async () => {
    const lineCount = server.logLines.length;
    await putFile(COUPON_FILE);
    await putFile(new Uint8Array(1));
    await server.injectRequest('/unknown-path');
    expect(server.logLines.slice(lineCount)).toEqual([]);
  });
});

describe('the link page', () => {
  async function getPage() {
    const { id, url } = (await putFile(COUPON_FILE)).json();
    return { id, html: (await server.injectRequest(`${url}/?utm_source=chat`)).body };
  }

  test.each(['Lap joint, flat', 'Grade A', SHORT_DISCLAIMER])('shows "%s"', async (expected) => {
    expect((await getPage()).html).toContain(expected);
  });

  test('opens the coupon in the app', async () => {
    const { id, html } = await getPage();
    expect(html).toContain(`href="hoodtime://c/${id}">Open in Hoodtime`);
  });

  test('answers a malformed id with the not-found page', async () => {
    expect((await server.injectRequest('/c/%3Cb%3E')).body).toContain('No coupon at this link');
  });
});

describe('app links', () => {
  test('the Apple file names the configured app', async () => {
    const response = await server.injectRequest('/.well-known/apple-app-site-association');
    expect(response.json().applinks.details[0].appIDs).toEqual(['TEAM.app.hoodtime']);
  });

  test('the Android file lists each configured certificate', async () => {
    const response = await server.injectRequest('/.well-known/assetlinks.json');
    expect(response.json()[0].target.sha256_cert_fingerprints).toEqual(['AA:BB', 'CC:DD']);
  });
});

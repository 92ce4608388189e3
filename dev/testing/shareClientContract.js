/* global expect, test */

import { encodeCouponFile, MAX_COUPON_FILE_BYTES } from '../../src/common/coupon-file/couponFile.js';
import { parseShareId } from '../../src/common/sharing/shareLink.js';
import { createSampleWeld } from './sampleWelds.js';

/** Declares the tests that every ShareClient must pass. `getClient` is called inside each test. */
export function testShareClientContract(getClient) {
  const couponFile = encodeCouponFile(createSampleWeld());

  test('an uploaded file downloads unchanged', async () => {
    const client = getClient();
    const { id } = await client.uploadCoupon(couponFile);
    expect([...(await client.downloadCoupon(id))]).toEqual([...couponFile]);
  });

  test("the returned link holds the id, on the client's own server", async () => {
    const client = getClient();
    const { id, url } = await client.uploadCoupon(couponFile);
    expect(parseShareId(url, client.serverUrl)).toBe(id);
  });

  test('a retried upload returns the same link', async () => {
    const client = getClient();
    const firstResult = await client.uploadCoupon(couponFile);
    expect(await client.uploadCoupon(couponFile)).toEqual(firstResult);
  });

  test('upload progress ends at 1', async () => {
    const fractions = [];
    await getClient().uploadCoupon(couponFile, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.at(-1)).toBe(1);
  });

  test('an unknown id is not found', async () => {
    await expect(getClient().downloadCoupon('0'.repeat(32))).rejects.toMatchObject({ kind: 'not_found' });
  });

  test('a file that is not a coupon is refused', async () => {
    await expect(getClient().uploadCoupon(new Uint8Array(100))).rejects.toMatchObject({ kind: 'refused' });
  });

  test('a file over the size limit is too large', async () => {
    const oversizedFile = new Uint8Array(MAX_COUPON_FILE_BYTES + 1);
    await expect(getClient().uploadCoupon(oversizedFile)).rejects.toMatchObject({ kind: 'too_large' });
  });

  test.each(['uploadCoupon', 'downloadCoupon'])('aborting %s cancels it', async (methodName) => {
    const argument = methodName === 'uploadCoupon' ? couponFile : '0'.repeat(32);
    const request = getClient()[methodName](argument, { signal: AbortSignal.abort() });
    await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
  });
}

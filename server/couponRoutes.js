import {
  CouponFileError,
  decodeCouponFile,
  MAX_COUPON_FILE_BYTES,
} from '../src/common/coupon-file/couponFile.js';
import { createWebLink } from '../src/common/sharing/shareLink.js';
import { HttpError } from './httpError.js';
import { findByShareId } from './shareId.js';

const FILE_CONTENT_TYPE = 'application/octet-stream';
const SIZE_ERROR_KINDS = ['too_large', 'inflates_too_large'];

/** Validates the whole file, and returns the fields that the link page shows. */
function summarizeFile(file) {
  try {
    const { joint, position, thicknessIn, passCount, judge, grade, passed, isSpeedEstimated } =
      decodeCouponFile(file).coupon;
    return { joint, position, thicknessIn, passCount, judge, grade, passed, isSpeedEstimated };
  } catch (error) {
    if (!(error instanceof CouponFileError)) throw error;
    throw new HttpError(SIZE_ERROR_KINDS.includes(error.kind) ? 413 : 422, error.kind, error.message);
  }
}

export async function registerCouponRoutes(server, { config, store }) {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(FILE_CONTENT_TYPE, { parseAs: 'buffer' }, async (request, body) => body);

  const uploadOptions = {
    bodyLimit: MAX_COUPON_FILE_BYTES,
    config: { rateLimit: { max: config.UPLOADS_PER_MINUTE } },
  };
  server.put('/coupons', uploadOptions, async (request) => {
    const file = request.body ?? Buffer.alloc(0);
    const id = await store.saveCoupon(file, summarizeFile(file));
    return { id, url: createWebLink(config.PUBLIC_URL ?? `${request.protocol}://${request.host}`, id) };
  });

  server.get('/coupons/:id', async (request, reply) => {
    const file = await findByShareId(request, store.findFile);
    return reply
      .type(FILE_CONTENT_TYPE)
      .header('Content-Disposition', 'attachment; filename="coupon.hoodtime"')
      .send(file);
  });
}

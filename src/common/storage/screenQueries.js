// What Home, Coupons and Records read from the repository. None of it needs run samples or geometry.

export const HOME_TREND_LENGTH = 8;
export const RECORDS_TREND_LENGTH = 20;
export const COUPONS_PAGE_SIZE = 30;

function getTrend(attempts) {
  return attempts.map((coupon) => coupon.timeInBand).reverse();
}

/** Returns null if the coupon's row is damaged, which must not keep Home from opening. */
async function getRepeatableCoupon(repository, couponId) {
  const [outcome] = await Promise.allSettled([repository.getCoupon(couponId)]);
  return outcome.value ?? null;
}

export async function queryHome(repository) {
  const [attempts, drafts, couponCount, jointRecords] = await Promise.all([
    repository.getAttempts(HOME_TREND_LENGTH),
    repository.getDrafts(),
    repository.getCouponCount(),
    repository.getJointRecords(),
  ]);
  const unsavedWelds = repository.getUnsavedWelds();
  const isFinishedInMemory = (draft) =>
    unsavedWelds.some(({ coupon }) => coupon.id === draft.id && !coupon.isDraft);
  return {
    lastCoupon: attempts[0] ?? null,
    repeatableCoupon: attempts[0] ? await getRepeatableCoupon(repository, attempts[0].id) : null,
    drafts: drafts.filter((draft) => !isFinishedInMemory(draft)),
    trend: getTrend(attempts),
    couponCount,
    passedJointCount: jointRecords.filter((record) => record.passes > 0).length,
    unsavedWelds,
  };
}

export async function queryCoupons(repository, limit) {
  const [coupons, couponCount] = await Promise.all([
    repository.getCoupons(limit),
    repository.getCouponCount(),
  ]);
  return { coupons, couponCount };
}

export async function queryRecords(repository) {
  const [jointRecords, attempts] = await Promise.all([
    repository.getJointRecords(),
    repository.getAttempts(RECORDS_TREND_LENGTH),
  ]);
  return { jointRecords, trend: getTrend(attempts) };
}

import { DAY_MS } from '@/utils/time';

import {
  applySubscription,
  createTrialEntitlement,
  getEntitlementStatus,
  getTrialDaysLeft,
  mergeCachedEntitlement,
} from './entitlement';

const FIRST_OPEN_AT = Date.UTC(2027, 0, 10);
const TRIAL_ENDS_AT = FIRST_OPEN_AT + 7 * DAY_MS;
const trial = createTrialEntitlement(FIRST_OPEN_AT);

function createSubscribed(periodEndsAt: number) {
  return applySubscription(trial, { productId: 'yearly', periodEndsAt }, FIRST_OPEN_AT);
}

test.each([
  [TRIAL_ENDS_AT - 1, 'trial'],
  [TRIAL_ENDS_AT, 'expired'],
])('without a subscription the status at %d is %s', (now, expected) => {
  expect(getEntitlementStatus(trial, now)).toBe(expected);
});

test.each([
  [-1, 'active'],
  [0, 'expired'],
])('at %d ms from the period end the status is %s', (offsetMs, expected) => {
  const periodEndsAt = FIRST_OPEN_AT + 30 * DAY_MS;
  expect(getEntitlementStatus(createSubscribed(periodEndsAt), periodEndsAt + offsetMs)).toBe(
    expected,
  );
});

test('a lapsed subscription supersedes a new trial', () => {
  expect(getEntitlementStatus(createSubscribed(FIRST_OPEN_AT - 1), FIRST_OPEN_AT)).toBe('expired');
});

test('a refund during the trial leaves the rest of the trial', () => {
  const refunded = applySubscription(
    createSubscribed(TRIAL_ENDS_AT * 2),
    null,
    FIRST_OPEN_AT + DAY_MS,
  );
  expect(refunded).toEqual({
    ...trial,
    productId: 'yearly',
    lastCheckedAt: FIRST_OPEN_AT + DAY_MS,
  });
});

test.each([
  ['at the first open', FIRST_OPEN_AT, 7],
  ['just before one full day', FIRST_OPEN_AT + DAY_MS - 1, 7],
  ['after one full day', FIRST_OPEN_AT + DAY_MS, 6],
  ['in the last millisecond', TRIAL_ENDS_AT - 1, 1],
  ['after the trial', TRIAL_ENDS_AT + DAY_MS, 0],
  ['with the clock set back', FIRST_OPEN_AT - 30 * DAY_MS, 7],
])('trial days left %s', (_description, now, expected) => {
  expect(getTrialDaysLeft(trial, now)).toBe(expected);
});

describe('mergeCachedEntitlement', () => {
  const laterTrial = createTrialEntitlement(FIRST_OPEN_AT + DAY_MS);

  test('an earlier cached trial wins', () => {
    expect(mergeCachedEntitlement(laterTrial, trial, FIRST_OPEN_AT).trialEndsAt).toBe(
      TRIAL_ENDS_AT,
    );
  });

  test('an earlier first open wins', () => {
    expect(mergeCachedEntitlement(trial, laterTrial, FIRST_OPEN_AT).trialEndsAt).toBe(
      TRIAL_ENDS_AT,
    );
  });

  test('the cached subscription applies before the store has replied', () => {
    const cached = createSubscribed(TRIAL_ENDS_AT);
    expect(mergeCachedEntitlement(trial, cached, FIRST_OPEN_AT).status).toBe('active');
  });

  test('a store reply wins over the cached subscription', () => {
    const checked = applySubscription(trial, null, FIRST_OPEN_AT);
    const cached = createSubscribed(TRIAL_ENDS_AT);
    expect(mergeCachedEntitlement(checked, cached, FIRST_OPEN_AT).productId).toBeNull();
  });
});

test('a subscription that the store no longer reports is expired, and its product is remembered', () => {
  const now = FIRST_OPEN_AT + 30 * DAY_MS;
  const subscription = { productId: 'yearly', periodEndsAt: now + DAY_MS };
  const subscribed = applySubscription(createTrialEntitlement(FIRST_OPEN_AT), subscription, now);
  expect(applySubscription(subscribed, null, now)).toMatchObject({
    status: 'expired',
    productId: 'yearly',
  });
});

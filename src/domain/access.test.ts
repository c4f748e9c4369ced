import { canUseFeature, type Access } from './access';

const ACCESS_AT_LIMITS: Access = {
  isPremium: false,
  syncRole: 'off',
  billCount: 10,
  profileCount: 2,
};

describe.each([
  'add_bill',
  'add_profile',
  'recommendation',
  'export',
  'sync',
] as const)('at the free limits, "%s"', feature => {
  it('is unavailable without Premium', () => {
    expect(canUseFeature(ACCESS_AT_LIMITS, feature)).toBe(false);
  });

  it('is available with Premium', () => {
    expect(
      canUseFeature({ ...ACCESS_AT_LIMITS, isPremium: true }, feature),
    ).toBe(true);
  });
});

it.each([
  ['add_bill', { billCount: 9 }],
  ['add_profile', { profileCount: 1 }],
] as const)('"%s" is free with %j', (feature, counts) => {
  expect(canUseFeature({ ...ACCESS_AT_LIMITS, ...counts }, feature)).toBe(true);
});

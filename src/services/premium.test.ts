import { openTestDevice } from '../../test/testDevice';
import { getAccess } from './access';
import type { ServiceContext } from './context';
import {
  getPremiumProduct,
  purchasePremium,
  refreshPremium,
  restorePremium,
  RESTORE_TIMEOUT_MS,
  STORE_TIMEOUT_MS,
} from './premium';
import { openServiceContext } from './startup';

async function isPremium(context: ServiceContext): Promise<boolean> {
  return (await getAccess(context)).isPremium;
}

afterEach(() => {
  jest.useRealTimers();
});

describe('purchasePremium', () => {
  it.each([
    ['purchased', true],
    ['pending', false],
    ['cancelled', false],
  ] as const)(
    'after the result "%s", isPremium is %s',
    async (purchaseResult, expected) => {
      const { context, controls } = await openTestDevice();
      controls.updateState({ purchaseResult });

      await purchasePremium(context);

      expect(await isPremium(context)).toBe(expected);
    },
  );

  it('persists the flag across a restart', async () => {
    const { context, platform } = await openTestDevice();
    await purchasePremium(context);

    await context.database.destroy();

    expect(await isPremium(await openServiceContext(platform))).toBe(true);
  });

  it('does not time out', async () => {
    const { context, controls } = await openTestDevice();
    controls.updateState({ connectivity: 'stalled' });
    const onSettled = jest.fn();
    jest.useFakeTimers();

    purchasePremium(context).then(onSettled, onSettled);
    await jest.runAllTimersAsync();

    expect(onSettled).not.toHaveBeenCalled();
  });
});

describe('refreshPremium', () => {
  it('grants Premium when the store account owns it', async () => {
    const { context, controls } = await openTestDevice();
    controls.updateState({ purchaseId: 'purchase-1' });

    await refreshPremium(context);

    expect(await isPremium(context)).toBe(true);
  });

  it('withdraws Premium when the store reports no purchase', async () => {
    const { context, controls } = await openTestDevice({ isPremium: true });
    controls.updateState({ purchaseId: null });

    await refreshPremium(context);

    expect(await isPremium(context)).toBe(false);
  });

  it('keeps Premium while the store is unreachable', async () => {
    const { context, controls } = await openTestDevice({ isPremium: true });
    controls.updateState({ connectivity: 'offline' });

    await expect(refreshPremium(context)).rejects.toMatchObject({
      code: 'store_unreachable',
    });

    expect(await isPremium(context)).toBe(true);
  });

  it('ignores a stale response that arrives after a purchase', async () => {
    const { context, platform } = await openTestDevice();
    platform.billing.isPremium = async () => {
      await purchasePremium(context);
      return false;
    };

    await refreshPremium(context);

    expect(await isPremium(context)).toBe(true);
  });

  it('commits nothing when the flag is unchanged', async () => {
    const { context } = await openTestDevice({ isPremium: true });
    const onCommit = jest.fn();
    context.commits.subscribe(onCommit);

    await refreshPremium(context);

    expect(onCommit).not.toHaveBeenCalled();
  });
});

it.each([
  { service: getPremiumProduct, timeoutMs: STORE_TIMEOUT_MS },
  { service: refreshPremium, timeoutMs: STORE_TIMEOUT_MS },
  { service: restorePremium, timeoutMs: RESTORE_TIMEOUT_MS },
])(
  '$service.name times out after $timeoutMs ms',
  async ({ service, timeoutMs }) => {
    const { context, controls } = await openTestDevice();
    controls.updateState({ connectivity: 'stalled' });
    jest.useFakeTimers();

    const result = service(context).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(timeoutMs);

    expect(await result).toMatchObject({ code: 'timeout' });
  },
);

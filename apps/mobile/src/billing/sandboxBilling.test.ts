import { resetPhone } from '../testing/phone';
import { createSandboxBilling } from './sandboxBilling';

const store = (locale = 'en-US', approved = true) => createSandboxBilling({ locale, approve: async () => approved });

beforeEach(resetPhone);

test.each([
  ['en-US', '$4.99', '$39.99'],
  ['en', '$4.99', '$39.99'],
  ['de-DE', '4,99\u00a0€', '39,99\u00a0€'],
  ['ja-JP', '￥700', '￥5,800'],
])('prices are local in %s', async (locale, monthly, yearly) => {
  expect(await store(locale).getPlans()).toEqual([
    { plan: 'monthly', price: monthly },
    { plan: 'yearly', price: yearly },
  ]);
});

test('a purchase can be restored, and buying again makes a new receipt', async () => {
  const { receipt } = await store().purchase('yearly');
  expect(await store().restore()).toEqual({ id: receipt.id, plan: 'yearly' });
  expect(await store().getStatus()).toEqual({ simulated: true, receipt });
  expect((await store().purchase('yearly')).receipt.id).not.toBe(receipt.id);
});

test('a refused payment leaves nothing to restore', async () => {
  expect(await store('en-US', false).purchase('monthly')).toEqual({ status: 'refused' });
  expect(await store().restore()).toBeNull();
});

import {createTipStore} from './tipStore';

const FLAG_KEY = 'twistling.purchaseInFlight';
const PRODUCT_ID = 'twistling.tip';

function createFixture({isFlagSet = false} = {}) {
  const storedValues = new Map(isFlagSet ? [[FLAG_KEY, 'true']] : []);
  const storage = {
    getItem: jest.fn(async key => storedValues.get(key) ?? null),
    setItem: jest.fn(async (key, value) => storedValues.set(key, value)),
    removeItem: jest.fn(async key => storedValues.delete(key)),
  };
  const billingModule = {
    loadProduct: jest.fn(async productId => ({productId, displayPrice: '$1.99'})),
    purchaseProduct: jest.fn(async () => 'purchased'),
    finishPurchases: jest.fn(async () => ({hasPendingPurchase: false})),
  };
  return {tipStore: createTipStore({billingModule, storage}), billingModule, storage, storedValues};
}

/** Leaves the next call of `mockFunction` unsettled and returns the function that resolves it. */
function deferNextCall(mockFunction) {
  let resolveCall;
  mockFunction.mockReturnValueOnce(new Promise(resolve => (resolveCall = resolve)));
  return resolveCall;
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

describe('getProduct', () => {
  test('resolves to the product and its store price', async () => {
    const {tipStore} = createFixture();
    expect(await tipStore.getProduct()).toEqual({productId: PRODUCT_ID, displayPrice: '$1.99'});
  });

  test('rejects when the store refuses', async () => {
    const {tipStore, billingModule} = createFixture();
    billingModule.loadProduct.mockRejectedValue(new Error('Billing is unavailable'));
    await expect(tipStore.getProduct()).rejects.toThrow('Billing is unavailable');
  });

  test('finishes earlier purchases when the flag is not set', async () => {
    const {tipStore, billingModule} = createFixture();
    await tipStore.getProduct();
    expect(billingModule.finishPurchases).toHaveBeenCalledTimes(1);
  });

  test('resolves while earlier purchases are still being finished', async () => {
    const {tipStore, billingModule} = createFixture();
    deferNextCall(billingModule.finishPurchases);
    expect(await tipStore.getProduct()).toMatchObject({productId: PRODUCT_ID});
  });

  test('keeps the flag of an active purchase', async () => {
    const {tipStore, billingModule, storedValues} = createFixture();
    deferNextCall(billingModule.purchaseProduct);
    tipStore.buy(PRODUCT_ID);
    await tipStore.getProduct();
    await flushPromises();
    expect(storedValues.has(FLAG_KEY)).toBe(true);
  });
});

describe('buy', () => {
  test.each(['purchased', 'cancelled', 'pending'])('resolves to the result %s', async result => {
    const {tipStore, billingModule} = createFixture();
    billingModule.purchaseProduct.mockResolvedValue(result);
    expect(await tipStore.buy(PRODUCT_ID)).toBe(result);
  });

  test('resolves to failed when the store refuses', async () => {
    const {tipStore, billingModule} = createFixture();
    billingModule.purchaseProduct.mockRejectedValue(new Error('Network error'));
    expect(await tipStore.buy(PRODUCT_ID)).toBe('failed');
  });

  test('opens the purchase sheet with no other store call before it', async () => {
    const {tipStore, billingModule} = createFixture();
    deferNextCall(billingModule.purchaseProduct);
    tipStore.buy(PRODUCT_ID);
    await flushPromises();
    expect(billingModule.purchaseProduct).toHaveBeenCalledWith(PRODUCT_ID);
    expect(billingModule.loadProduct).not.toHaveBeenCalled();
    expect(billingModule.finishPurchases).not.toHaveBeenCalled();
  });

  test('shares one purchase between concurrent calls', async () => {
    const {tipStore, billingModule} = createFixture();
    const results = await Promise.all([tipStore.buy(PRODUCT_ID), tipStore.buy(PRODUCT_ID)]);
    expect(results).toEqual(['purchased', 'purchased']);
    expect(billingModule.purchaseProduct).toHaveBeenCalledTimes(1);
  });

  test('starts a new purchase after a failed one', async () => {
    const {tipStore, billingModule} = createFixture();
    billingModule.purchaseProduct.mockRejectedValueOnce(new Error('Network error'));
    await tipStore.buy(PRODUCT_ID);
    expect(await tipStore.buy(PRODUCT_ID)).toBe('purchased');
  });

  test('sets the flag before the purchase sheet opens', async () => {
    const {tipStore, billingModule, storage} = createFixture();
    deferNextCall(storage.setItem);
    tipStore.buy(PRODUCT_ID);
    await flushPromises();
    expect(storage.setItem).toHaveBeenCalledWith(FLAG_KEY, 'true');
    expect(billingModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test('purchases when the flag cannot be written', async () => {
    const {tipStore, storage} = createFixture();
    storage.setItem.mockRejectedValue(new Error('Disk is full'));
    expect(await tipStore.buy(PRODUCT_ID)).toBe('purchased');
  });

  test.each(['purchased', 'cancelled'])('leaves nothing stored after %s', async result => {
    const {tipStore, billingModule, storedValues} = createFixture();
    billingModule.purchaseProduct.mockResolvedValue(result);
    await tipStore.buy(PRODUCT_ID);
    await flushPromises();
    expect(storedValues.size).toBe(0);
  });

  test.each([
    ['is pending', 'purchaseProduct', () => Promise.resolve('pending')],
    ['fails', 'purchaseProduct', () => Promise.reject(new Error('Network error'))],
    ['cannot be finished', 'finishPurchases', () => Promise.reject(new Error('Network error'))],
  ])('keeps the flag when the purchase %s', async (_description, methodName, implementation) => {
    const {tipStore, billingModule, storedValues} = createFixture();
    billingModule[methodName].mockImplementation(implementation);
    await tipStore.buy(PRODUCT_ID);
    await flushPromises();
    expect(storedValues.has(FLAG_KEY)).toBe(true);
  });
});

describe('finishInterruptedPurchase', () => {
  test('makes no store call when the flag is not set', async () => {
    const {tipStore, billingModule} = createFixture();
    await tipStore.finishInterruptedPurchase();
    expect(Object.values(billingModule).flatMap(method => method.mock.calls)).toEqual([]);
  });

  test('clears the flag once the store has finished the purchase', async () => {
    const {tipStore, billingModule, storedValues} = createFixture({isFlagSet: true});
    await tipStore.finishInterruptedPurchase();
    expect(billingModule.finishPurchases).toHaveBeenCalledTimes(1);
    expect(storedValues.size).toBe(0);
  });

  test('keeps the flag while a purchase is pending', async () => {
    const {tipStore, billingModule, storedValues} = createFixture({isFlagSet: true});
    billingModule.finishPurchases.mockResolvedValue({hasPendingPurchase: true});
    await tipStore.finishInterruptedPurchase();
    expect(storedValues.has(FLAG_KEY)).toBe(true);
  });

  test('keeps the flag when the store is unreachable', async () => {
    const {tipStore, billingModule, storedValues} = createFixture({isFlagSet: true});
    billingModule.finishPurchases.mockRejectedValue(new Error('Network error'));
    await tipStore.finishInterruptedPurchase();
    expect(storedValues.has(FLAG_KEY)).toBe(true);
  });

  test('keeps the flag of a purchase that starts during the recovery', async () => {
    const {tipStore, billingModule, storedValues} = createFixture({isFlagSet: true});
    const resolveFinishPurchases = deferNextCall(billingModule.finishPurchases);
    billingModule.purchaseProduct.mockResolvedValue('pending');
    const recovery = tipStore.finishInterruptedPurchase();
    await flushPromises();
    await tipStore.buy(PRODUCT_ID);
    resolveFinishPurchases({hasPendingPurchase: false});
    await recovery;
    expect(storedValues.has(FLAG_KEY)).toBe(true);
  });

  test.each(['getItem', 'removeItem'])('resolves when storage.%s rejects', async methodName => {
    const {tipStore, storage} = createFixture({isFlagSet: true});
    storage[methodName].mockRejectedValue(new Error('Database is locked'));
    await expect(tipStore.finishInterruptedPurchase()).resolves.toBeUndefined();
  });
});

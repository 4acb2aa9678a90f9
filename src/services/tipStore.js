const TIP_PRODUCT_ID = 'twistling.tip';
const PURCHASE_IN_FLIGHT_KEY = 'twistling.purchaseInFlight';

function ignoreError() {}

/**
 * Creates the TipStore on top of `billingModule` (modules/tip-store).
 *
 * `storage` holds a flag from the start of a purchase until the store has nothing left to finish,
 * so that a launch contacts the store only after an interrupted purchase.
 */
export function createTipStore({billingModule, storage}) {
  let activePurchase = null;
  let startedPurchaseCount = 0;

  /** Finishes paid purchases and clears the flag. A rejection leaves it for the next launch. */
  async function finishPurchases() {
    const initialPurchaseCount = startedPurchaseCount;
    const {hasPendingPurchase} = await billingModule.finishPurchases();
    const hasNewerPurchase = activePurchase !== null || startedPurchaseCount > initialPurchaseCount;
    if (!hasPendingPurchase && !hasNewerPurchase) {
      await storage.removeItem(PURCHASE_IN_FLIGHT_KEY);
    }
  }

  async function runPurchase(productId) {
    // Without the flag, the next getProduct still recovers an interrupted purchase.
    await storage.setItem(PURCHASE_IN_FLIGHT_KEY, 'true').catch(ignoreError);
    try {
      return await billingModule.purchaseProduct(productId);
    } catch {
      return 'failed';
    }
  }

  function endPurchase(result) {
    activePurchase = null;
    // A pending or failed purchase can still be charged, so its flag stays for the next launch.
    if (result === 'purchased' || result === 'cancelled') {
      finishPurchases().catch(ignoreError);
    }
    return result;
  }

  /** Resolves to `{productId, displayPrice}`; rejects when the tip cannot be bought. */
  async function getProduct() {
    const product = await billingModule.loadProduct(TIP_PRODUCT_ID);
    // An unfinished tip blocks the next purchase of the same product.
    finishPurchases().catch(ignoreError);
    return product;
  }

  /**
   * Opens the purchase sheet for the product that `getProduct` loaded. Resolves to 'purchased',
   * 'cancelled', 'pending' or 'failed'. A call during a purchase shares that purchase's result.
   */
  function buy(productId) {
    if (activePurchase === null) {
      startedPurchaseCount += 1;
      activePurchase = runPurchase(productId).then(endPurchase);
    }
    return activePurchase;
  }

  /** Contacts the store only when the flag is set. Never rejects. */
  async function finishInterruptedPurchase() {
    const isPurchaseInFlight = await storage.getItem(PURCHASE_IN_FLIGHT_KEY).catch(ignoreError);
    if (isPurchaseInFlight) {
      await finishPurchases().catch(ignoreError);
    }
  }

  return {getProduct, buy, finishInterruptedPurchase};
}

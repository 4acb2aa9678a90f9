const PRODUCT = {productId: 'twistling.tip', displayPrice: '$1.99'};
const RESPONSE_DELAY_MS = 700;

/** The first four are results of `buy`; the others make `getProduct` reject or never settle. */
export const TIP_STORE_BEHAVIORS = [
  'purchased',
  'cancelled',
  'pending',
  'failed',
  'unreachable',
  'hang',
];

function waitForResponse() {
  return new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
}

/** A TipStore that contacts no store and charges nothing. */
export function createFakeTipStore(initialBehavior = 'purchased') {
  let behavior = initialBehavior;
  return {
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },

    async getProduct() {
      await (behavior === 'hang' ? new Promise(() => {}) : waitForResponse());
      if (behavior === 'unreachable') {
        throw new Error('behavior is "unreachable"');
      }
      return PRODUCT;
    },

    async buy() {
      await waitForResponse();
      return behavior;
    },

    async finishInterruptedPurchase() {},
  };
}

import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../../services/ServicesContext';
import {withTimeout} from '../../../services/withTimeout';

const PRODUCT_TIMEOUT_MS = 8000;

/** `status` is 'loading', 'ready', 'purchasing', or a result of `TipStore.buy`. */
export function useTipJar() {
  const {tipStore} = useServices();
  const [status, setStatus] = useState('loading');
  const [product, setProduct] = useState(null);
  const isPurchasingRef = useRef(false);

  useEffect(() => {
    if (status === 'loading') {
      withTimeout(tipStore.getProduct(), PRODUCT_TIMEOUT_MS).then(
        loadedProduct => {
          setProduct(loadedProduct);
          setStatus('ready');
        },
        () => setStatus('failed'),
      );
    }
  }, [status, tipStore]);

  // No timeout runs here: authentication can be slow, and a timeout cannot cancel a charge.
  async function buyTip() {
    if (isPurchasingRef.current) {
      return;
    }
    isPurchasingRef.current = true;
    setStatus('purchasing');
    setStatus(await tipStore.buy(product.productId));
    isPurchasingRef.current = false;
  }

  return {status, product, buyTip, reloadProduct: () => setStatus('loading')};
}

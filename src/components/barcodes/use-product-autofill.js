import { useEffect, useEffectEvent, useRef } from 'react';
import difference from 'lodash/difference.js';

import { useSession } from '../../store/hooks.js';
import { discardDraftPhotos } from '../../store/photos/photo-actions.js';
import {
  lookUpProduct,
  mergeProduct,
} from '../../store/photos/product-lookup.js';
import { useServerMutation } from '../../store/server-hooks.js';

/** Returns the mutation that looks a barcode up and fills in the item draft. */
export function useProductAutofill({ initialBarcode, updateDraft }) {
  const session = useSession();
  const appliedProductRef = useRef(null);

  function applyProduct(product, barcode) {
    let unusedUrls = [product?.photoUrl];
    updateDraft(draft => {
      if (draft.barcode !== barcode) {
        return {};
      }
      const previousProduct = appliedProductRef.current;
      const values = mergeProduct(draft, product, previousProduct);
      appliedProductRef.current = product;
      unusedUrls = difference(
        [previousProduct?.photoUrl, product?.photoUrl],
        values.photoUrls,
      );
      return values;
    });
    discardDraftPhotos(session, unusedUrls);
  }

  const lookup = useServerMutation({
    mutationFn: barcode => lookUpProduct(session, barcode),
    onSuccess: applyProduct,
  });

  const lookUpInitialBarcode = useEffectEvent(() => {
    if (initialBarcode) {
      lookup.mutate(initialBarcode);
    }
  });
  useEffect(() => lookUpInitialBarcode(), []);

  return lookup;
}

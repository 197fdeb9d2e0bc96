import { useEffect } from 'react';
import { getRefusalMessage } from '#domain/refusals';
import { showNotice } from '../../common/notices.js';
import { useSession } from '../../store/hooks.js';

/** Says why an action was refused on the device, before it reached the queue. */
export function useRefusalNotices() {
  const { store } = useSession();
  useEffect(
    () =>
      store.subscribe(({ localRefusal }, previousState) => {
        if (localRefusal !== previousState.localRefusal) {
          showNotice({
            message: getRefusalMessage(localRefusal),
            tone: 'danger',
          });
        }
      }),
    [store],
  );
}

import { useEffect } from 'react';
import { getRefusalMessage } from '#domain/refusals';
import { showNotice } from '../../common/notices.js';
import { useSession } from '../../store/hooks.js';

/** Shows a notice for each action that is refused locally, before it reaches the queue. */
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

import { formatCount } from '#domain/text';
import { Banner } from '../../common/banner.js';
import { showNotice } from '../../common/notices.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { useInventory, useSession } from '../../store/hooks.js';
import {
  createDescribeBatches,
  describePhotoBatch,
  WAITING_STATUSES,
} from '../../store/photos/photo-search-client.js';
import { selectOwnPhotos } from '../../store/photos/photo-selectors.js';
import { useServerMutation } from '../../store/server-hooks.js';

/** Reports the user's photos that a search cannot match yet. */
export function DescriptorBanners() {
  const session = useSession();
  const { userId } = session;
  const waitingPhotos = useInventory(selectOwnPhotos, userId, WAITING_STATUSES);
  const failedPhotos = useInventory(selectOwnPhotos, userId, ['failed']);
  const retry = useServerMutation({
    async mutationFn() {
      for (const batch of createDescribeBatches(session, failedPhotos)) {
        await describePhotoBatch(session, batch);
      }
    },
    onError: error =>
      showNotice({ tone: 'danger', message: getErrorMessage(error) }),
  });

  return (
    <>
      {waitingPhotos.length > 0 && (
        <Banner
          icon="progress-clock"
          message={`Getting ${formatCount(waitingPhotos.length, 'item photo')} ready…`}
        />
      )}
      {failedPhotos.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={`${formatCount(failedPhotos.length, 'item photo')} couldn’t be read`}
          action={{
            label: 'Retry',
            isLoading: retry.isPending,
            onPress: () => retry.mutate(),
          }}
        />
      )}
    </>
  );
}

import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { showNotice } from '../../common/notices.js';
import { useServices } from '../../common/services-context.js';
import { useOverlays } from '../../common/use-overlays.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { useSessionState } from '../../store/hooks.js';
import { useServerMutation, useServerQuery } from '../../store/server-hooks.js';

const FUNCTION_NAME = 'sharing';

/** Fetches `request`, and again when someone joins or leaves the household. */
export function useSharingQuery(request) {
  const { backend } = useServices();
  const ownerIds = useSessionState(state => state.access.ownerIds);
  return useServerQuery({
    queryKey: [FUNCTION_NAME, request, ownerIds],
    queryFn: () => backend.callFunction(FUNCTION_NAME, request),
    placeholderData: keepPreviousData,
  });
}

/** Returns a function that sends a request and then refreshes every sharing query. */
export function useSharingRequest() {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return async request => {
    const response = await backend.callFunction(FUNCTION_NAME, request);
    await queryClient.invalidateQueries({ queryKey: [FUNCTION_NAME] });
    return response;
  };
}

/**
 * `runAction({ request, successMessage, confirmation? })` sends `request`, after the
 * user confirms it, and shows the outcome as a notice.
 */
export function useSharingAction() {
  const { showConfirmation } = useOverlays();
  const sendRequest = useSharingRequest();
  const { mutate, isPending, variables } = useServerMutation({
    mutationFn: ({ request }) => sendRequest(request),
    onSuccess: (response, { successMessage }) =>
      showNotice({ message: successMessage }),
    onError: error =>
      showNotice({ message: getErrorMessage(error), tone: 'danger' }),
  });

  async function runAction({ confirmation, ...action }) {
    if (
      !confirmation ||
      (await showConfirmation({ ...confirmation, isDestructive: true }))
    ) {
      mutate(action);
    }
  }

  return { runAction, pendingRequest: isPending ? variables.request : null };
}

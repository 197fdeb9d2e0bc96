import { useEffect } from 'react';
import { Button } from '../common/button.js';
import { Card } from '../common/card.js';
import { showNotice } from '../common/notices.js';
import { Row } from '../common/row.js';
import { useServices } from '../common/services-context.js';
import { useAuthState } from '../store/auth/auth-context.js';
import { useLocalValue } from '../store/hooks.js';
import { useServerMutation } from '../store/server-hooks.js';
import { toAuthFormError } from './auth/auth-errors.js';

function showError(error) {
  showNotice({ message: toAuthFormError(error).message, tone: 'danger' });
}

/** Renders nothing once the user's address is verified. */
export function EmailVerificationCard() {
  const user = useAuthState(state => state.user);
  if (!user || user.isEmailVerified) {
    return null;
  }
  return (
    <Card>
      <VerificationRow email={user.email} />
    </Card>
  );
}

function VerificationRow({ email }) {
  const { auth } = useServices();
  const [isLinkSent, setIsLinkSent] = useLocalValue(
    'isVerificationLinkSent',
    false,
  );
  const check = useVerificationCheck();
  const delivery = useServerMutation({
    mutationFn: () => auth.sendEmailVerification(),
    onSuccess() {
      setIsLinkSent(true);
      showNotice({ message: `Link sent to ${email}` });
    },
    onError: showError,
  });

  function reportCheckResult(isVerified) {
    if (!isVerified) {
      showNotice({
        message: 'Not verified yet',
        action: { label: 'Send again', onPress: () => delivery.mutate() },
      });
    }
  }

  const action = isLinkSent
    ? {
        label: 'I’ve verified',
        onPress: () =>
          check.mutate(undefined, {
            onSuccess: reportCheckResult,
            onError: showError,
          }),
      }
    : { label: 'Send link', onPress: () => delivery.mutate() };

  return (
    <Row
      icon="email-outline"
      title="Verify your email"
      subtitle={
        isLinkSent
          ? 'Open the link in your inbox'
          : 'To share and get invitations'
      }
      trailing={
        <Button
          variant="text"
          isLoading={delivery.isPending || (isLinkSent && check.isPending)}
          {...action}
        />
      }
    />
  );
}

/** Also checks, without notices, on mount and on return from the mail app. */
function useVerificationCheck() {
  const { appState } = useServices();
  const mutationFn = useAuthState(state => state.refreshEmailVerification);
  const check = useServerMutation({ mutationFn });
  const { mutate: startCheck } = check;

  useEffect(() => {
    startCheck();
    return appState.subscribe(state => {
      if (state === 'active') {
        startCheck();
      }
    });
  }, [appState, startCheck]);

  return check;
}

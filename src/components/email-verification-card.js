import { useEffect } from 'react';
import { Button, ButtonRow } from '../common/button.js';
import { Card } from '../common/card.js';
import { showNotice } from '../common/notices.js';
import { useServices } from '../common/services-context.js';
import { Text } from '../common/text.js';
import { useAuthState } from '../store/auth/auth-context.js';
import { useLocalValue } from '../store/hooks.js';
import { useServerMutation } from '../store/server-hooks.js';
import { toAuthFormError } from './auth/auth-errors.js';

function showError(error) {
  showNotice({ message: toAuthFormError(error).message, tone: 'danger' });
}

/** Renders nothing once the user's address is verified. */
export function EmailVerificationCard({ style }) {
  const user = useAuthState(state => state.user);
  if (!user || user.isEmailVerified) {
    return null;
  }
  return <UnverifiedEmailCard email={user.email} style={style} />;
}

function UnverifiedEmailCard({ email, style }) {
  const { auth } = useServices();
  const [isLinkSent, setIsLinkSent] = useLocalValue(
    'isVerificationLinkSent',
    false,
  );
  const { checkVerification, isChecking } = useVerificationCheck();
  const delivery = useServerMutation({
    mutationFn: () => auth.sendEmailVerification(),
    onSuccess() {
      setIsLinkSent(true);
      showNotice({ message: 'Link sent' });
    },
    onError: showError,
  });

  return (
    <Card isPadded style={style}>
      <Text variant="title" role="heading">
        Verify your email
      </Text>
      <Text variant="detail" color="textMuted">
        {isLinkSent
          ? `Open the link we sent to ${email}, then come back here.`
          : `Invitations and shared organizers sent to ${email} appear once it’s verified.`}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={isLinkSent ? 'Send again' : 'Send link'}
          isLoading={delivery.isPending}
          onPress={() => delivery.mutate()}
        />
        {isLinkSent && (
          <Button
            variant="secondary"
            label="I’ve verified"
            isLoading={isChecking}
            onPress={checkVerification}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

/** Also checks, without notices, on mount and on return from the mail app. */
function useVerificationCheck() {
  const { appState } = useServices();
  const refreshEmailVerification = useAuthState(
    state => state.refreshEmailVerification,
  );
  const { mutate: startCheck, isPending } = useServerMutation({
    mutationFn: refreshEmailVerification,
  });

  useEffect(() => {
    startCheck();
    return appState.subscribe(state => {
      if (state === 'active') {
        startCheck();
      }
    });
  }, [appState, startCheck]);

  function checkVerification() {
    startCheck(undefined, {
      onSuccess(isVerified) {
        if (!isVerified) {
          showNotice({ message: 'Not verified yet. Open the link first.' });
        }
      },
      onError: showError,
    });
  }

  return { checkVerification, isChecking: isPending };
}

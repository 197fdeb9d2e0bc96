import { useEffect, useState } from 'react';
import { codeSchema } from '#domain/accounts';
import { formatCount } from '#domain/text';
import { useAuthState } from '../../store/auth/auth-context.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { useServerMutation } from '../../store/server-hooks.js';

function getFailureMessage({ failure, remainingAttemptCount }) {
  if (failure === 'expired') {
    return 'That code has expired. Send a new one.';
  }
  if (remainingAttemptCount === 0) {
    return 'Too many wrong tries. Send a new code.';
  }
  return `That code isn’t right. ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;
}

/** Sends a code on mount and verifies the input as soon as it is complete. */
export function useCodeChallenge({ purpose, onVerified }) {
  const sendCode = useAuthState(state => state.sendCode);
  const verifyCode = useAuthState(state => state.verifyCode);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState(null);

  const delivery = useServerMutation({
    async mutationFn({ isResend }) {
      const { maskedEmail, resendDelayMs } = await sendCode({
        purpose,
        isResend,
      });
      return { maskedEmail, resendAt: Date.now() + resendDelayMs };
    },
  });
  const verification = useServerMutation({
    mutationFn: verifyCode,
    onSuccess(result) {
      if (result.failure) {
        setCode('');
        setCodeError(getFailureMessage(result));
      } else {
        onVerified?.();
      }
    },
    onError: error => setCodeError(getErrorMessage(error)),
  });

  const { mutate: startDelivery } = delivery;
  useEffect(() => {
    startDelivery({ isResend: false });
  }, [startDelivery]);

  function submitCode(value) {
    const { error } = codeSchema.safeParse(value);
    setCodeError(error?.issues[0].message ?? null);
    if (!error && !verification.isPending) {
      verification.mutate({ purpose, code: value });
    }
  }

  function changeCode(value) {
    setCode(value);
    setCodeError(null);
    if (codeSchema.safeParse(value).success) {
      submitCode(value);
    }
  }

  function resendCode() {
    changeCode('');
    startDelivery({ isResend: true });
  }

  return {
    code,
    codeError,
    delivery,
    isVerifying: verification.isPending,
    changeCode,
    resendCode,
    submitCode,
  };
}

import { CODE_LIFETIME_MINUTES } from '#domain/accounts';
import { ErrorBanner } from '../../common/banner.js';
import { Button } from '../../common/button.js';
import { ScrollScreen } from '../../common/screen.js';
import { StepIntro } from '../../components/auth/step-intro.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { CodeField } from './code-field.js';
import { ResendButton } from './resend-button.js';
import { useCodeChallenge } from './use-code-challenge.js';

function describeDelivery({ data, isError }) {
  if (data) {
    return `We sent a six-digit code to ${data.maskedEmail}. It works for ${CODE_LIFETIME_MINUTES} minutes.`;
  }
  return isError
    ? 'This step needs a six-digit code from your email.'
    : 'Sending a six-digit code to your email…';
}

export function CodeScreen({ purpose, onVerified, ...screenProps }) {
  const {
    code,
    codeError,
    delivery,
    isVerifying,
    changeCode,
    resendCode,
    submitCode,
  } = useCodeChallenge({ purpose, onVerified });

  return (
    <ScrollScreen
      title="Two-factor sign-in"
      footer={
        <Button
          label="Verify"
          isLoading={isVerifying || delivery.isPending}
          onPress={() => submitCode(code)}
        />
      }
      {...screenProps}
    >
      <StepIntro
        icon="shield-key-outline"
        heading="Enter your code"
        message={describeDelivery(delivery)}
      />
      <CodeField value={code} error={codeError} onChange={changeCode} />
      {delivery.isSuccess && (
        <ResendButton enabledAt={delivery.data.resendAt} onPress={resendCode} />
      )}
      {delivery.isError && (
        <ErrorBanner
          icon="email-alert-outline"
          message={getErrorMessage(delivery.error)}
          action={{ label: 'Try again', onPress: resendCode }}
        />
      )}
    </ScrollScreen>
  );
}

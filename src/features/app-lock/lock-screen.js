import { useState } from 'react';
import { Button } from '../../common/button.js';
import { BrandScreen } from '../../components/auth/brand-screen.js';
import { PasswordScreen } from '../../components/auth/password-screen.js';
import { StepIntro } from '../../components/auth/step-intro.js';
import { useUnlockPrompt } from './use-unlock-prompt.js';

const DEFAULT_MESSAGE =
  'Use your face, fingerprint or passcode to carry on where you left off.';

const STATUS_MESSAGES = {
  failed:
    'Your phone didn’t recognize you. Try again, or use your account password.',
  unavailable:
    'This phone has no passcode. Set one in Settings, or use your account password.',
};

export function LockScreen({ onUnlock }) {
  const { status, openPrompt } = useUnlockPrompt(onUnlock);
  const [isUsingPassword, setIsUsingPassword] = useState(false);

  if (isUsingPassword) {
    return (
      <PasswordScreen
        message="Enter your account password to unlock Drawerdex."
        onConfirmed={onUnlock}
        onBack={() => setIsUsingPassword(false)}
      />
    );
  }

  return (
    <BrandScreen
      footer={
        <>
          <Button
            label="Unlock"
            icon="lock-open-variant-outline"
            isLoading={status === 'pending'}
            onPress={openPrompt}
          />
          <Button
            variant="secondary"
            label="Use account password"
            onPress={() => setIsUsingPassword(true)}
          />
        </>
      }
    >
      <StepIntro
        icon="lock-outline"
        heading="Drawerdex is locked"
        message={STATUS_MESSAGES[status] ?? DEFAULT_MESSAGE}
      />
    </BrandScreen>
  );
}

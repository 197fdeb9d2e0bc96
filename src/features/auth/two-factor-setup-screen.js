import { useState } from 'react';
import { Button } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { showNotice } from '../../common/notices.js';
import { Row } from '../../common/row.js';
import { ScrollScreen } from '../../common/screen.js';
import { StepIntro } from '../../components/auth/step-intro.js';
import { useAuthState } from '../../store/auth/auth-context.js';
import { useSessionState } from '../../store/hooks.js';
import { CodeScreen } from './code-screen.js';

export function TwoFactorSetupScreen({ navigation }) {
  const email = useAuthState(state => state.user?.email);
  const isEnabled = useSessionState(state => state.profile.twoFactorEnabled);
  const [purpose, setPurpose] = useState(null);

  function finishSetup() {
    showNotice({
      message: `Two-factor sign-in is ${purpose === 'enable' ? 'on' : 'off'}`,
    });
    navigation.goBack();
  }

  if (purpose) {
    return <CodeScreen purpose={purpose} onVerified={finishSetup} />;
  }

  return (
    <ScrollScreen
      title="Two-factor sign-in"
      footer={
        <Button
          label={isEnabled ? 'Turn off' : 'Turn on'}
          variant={isEnabled ? 'secondary' : 'primary'}
          onPress={() => setPurpose(isEnabled ? 'disable' : 'enable')}
        />
      }
    >
      {isEnabled ? (
        <StepIntro
          icon="shield-check-outline"
          heading="Two-factor is on"
          message="Your password alone doesn’t open your account. Turning this off takes one more code."
        />
      ) : (
        <StepIntro
          icon="shield-key-outline"
          heading="Add a second step"
          message="Keep your inventory private even if someone learns your password."
        />
      )}
      <Card>
        <Row
          icon="email-outline"
          title="A code by email"
          subtitle={`Each sign-in asks for six digits sent to ${email}.`}
        />
        <Row
          icon="cellphone-link"
          title="Once on each device"
          subtitle="A device that is already signed in asks for a code too, and keeps its unsynced changes."
        />
        <Row
          icon="key-outline"
          title="Keep access to that inbox"
          subtitle="Without it you can’t sign in, even after resetting your password."
        />
      </Card>
    </ScrollScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Row, SwitchRow } from '../../common/row.js';
import { useOverlays } from '../../common/use-overlays.js';
import { updatePreferences } from '../../store/actions/preferences.js';
import { useSession, useSessionState } from '../../store/hooks.js';

export function TwoFactorRow() {
  const navigation = useNavigation();
  const isEnabled = useSessionState(state => state.profile.twoFactorEnabled);
  return (
    <Row
      icon="shield-key-outline"
      title="Two-factor sign-in"
      value={isEnabled ? 'On' : 'Off'}
      hasChevron
      onPress={() => navigation.navigate('TwoFactorSetup')}
    />
  );
}

export function AppLockRow() {
  const session = useSession();
  const isEnabled = useSessionState(state => state.profile.appLock);
  const { showMessage } = useOverlays();

  async function changeAppLock(appLock) {
    const result = await session.services.biometrics.authenticateUser({
      promptMessage: `Turn ${appLock ? 'on' : 'off'} app lock`,
    });
    // A phone without a passcode must still be able to turn the lock off.
    if (result === 'success' || (result === 'unavailable' && !appLock)) {
      updatePreferences(session, { appLock });
    } else if (result === 'unavailable') {
      showMessage({
        title: 'Set a passcode first',
        message:
          'App lock uses your phone’s face, fingerprint or passcode unlock. Set one up in your phone’s settings.',
      });
    }
  }

  return (
    <SwitchRow
      icon="lock-outline"
      title="App lock"
      subtitle="Face, fingerprint or passcode"
      value={isEnabled}
      onValueChange={changeAppLock}
    />
  );
}

import NetInfo from '@react-native-community/netinfo';
import { AppState, BackHandler, Linking, NativeModules } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry } from 'react-native-localize';
import { isSystemSheetOpen } from './system-sheets.js';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
};

function subscribeToEvent(source, eventName, listener) {
  const subscription = source.addEventListener(eventName, listener);
  return () => subscription.remove();
}

export function createNetwork() {
  // NetInfo would otherwise poll a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null until the system has determined it.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}

export const appState = {
  getState: () => AppState.currentState,
  subscribe: listener => subscribeToEvent(AppState, 'change', listener),
  isSystemSheetOpen,
};

export const backHandler = {
  subscribe: listener =>
    subscribeToEvent(BackHandler, 'hardwareBackPress', listener),
};

export const haptics = { trigger: type => trigger(HAPTIC_TYPES[type]) };

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe: listener =>
    subscribeToEvent(Linking, 'url', ({ url }) => listener(url)),
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

export const locale = { getRegion: () => getCountry() };

export const privacyScreen = {
  setEnabled: isEnabled => NativeModules.PrivacyScreen.setEnabled(isEnabled),
};

export const globalErrors = {
  subscribe(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler(error => {
      // The default handler logs `error`, and with isFatal=true also ends the process.
      defaultHandler(error, false);
      listener(error);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};

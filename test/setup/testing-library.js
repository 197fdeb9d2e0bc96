import { configure } from '@testing-library/react-native';

// The default of 1000 ms expires during a first render when every core is busy.
configure({ asyncUtilTimeout: 10_000 });

// These tests run the whole app on real timers. Screen transitions, list layout,
// queries and sync update it between the steps that Testing Library wraps in
// act(), so React must not expect act() around every update.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

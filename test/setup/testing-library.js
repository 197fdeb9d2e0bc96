import { configure } from '@testing-library/react-native';

// The default of 1000 ms expires during a first render when every core is busy.
configure({ asyncUtilTimeout: 10_000 });

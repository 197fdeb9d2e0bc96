import memoize from 'lodash/memoize.js';
import { createMMKV } from 'react-native-mmkv';

export const openStorage = memoize(id => {
  const mmkv = createMMKV({ id });
  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    clearAll: () => mmkv.clearAll(),
  };
});

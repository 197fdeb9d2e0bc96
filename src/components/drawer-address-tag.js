import { StyleSheet } from 'react-native';

import { Badge } from '../common/badge.js';

export function DrawerAddressTag({ address }) {
  return <Badge label={address} tone="inverse" style={styles.tag} />;
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center', paddingHorizontal: 6, paddingVertical: 2 },
});

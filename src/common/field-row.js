import { StyleSheet, View } from 'react-native';
import { SPACING } from './theme.js';

/** The style of each field in a FieldRow. Two fields stack on a narrow screen. */
export const ROW_FIELD_STYLE = { flexGrow: 1, flexBasis: 156 };

export function FieldRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});

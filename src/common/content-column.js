import { StyleSheet, View } from 'react-native';
import { SIZES } from './theme.js';

/** Centers its content and limits its width on tablets. */
export function ContentColumn({ style, ...props }) {
  return <View style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
  },
});

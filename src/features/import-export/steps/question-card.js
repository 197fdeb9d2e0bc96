import { StyleSheet, View } from 'react-native';
import { Card } from '../../../common/card.js';
import { OptionRow } from '../../../common/row.js';
import { Text } from '../../../common/text.js';
import { SPACING } from '../../../common/theme.js';

/** `options` are OptionRow props with a `key`, which `onSelect` receives. */
export function QuestionCard({
  question,
  detail,
  options,
  selectedKey,
  onSelect,
  children,
}) {
  return (
    <View style={styles.container}>
      <View>
        <Text role="heading" variant="header">
          {question}
        </Text>
        <Text variant="detail" color="textMuted">
          {detail}
        </Text>
      </View>
      <Card role="radiogroup" aria-label={question}>
        {options.map(({ key, ...rowProps }) => (
          <OptionRow
            key={key}
            isSelected={key === selectedKey}
            onPress={() => onSelect(key)}
            {...rowProps}
          />
        ))}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginTop: SPACING.xs },
});

import { StyleSheet } from 'react-native';
import { getRefusalMessage } from '#domain/refusals';
import { Button } from '../../common/button.js';
import { CardCell } from '../../common/card.js';
import { formatDateTime } from '../../common/formatting.js';
import { List } from '../../common/list.js';
import { Row } from '../../common/row.js';
import { Screen } from '../../common/screen.js';
import { EmptyState } from '../../common/states.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';
import { useSession, useSessionState } from '../../store/hooks.js';

const TITLE = 'Changes not saved';

export function RefusedChangesScreen({ navigation }) {
  const session = useSession();
  const refusals = useSessionState(state => state.refusals);

  function clearList() {
    session.localData.state.dismissRefusals();
    navigation.goBack();
  }

  if (refusals.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="cloud-check-outline"
          title="Nothing to review"
          message="Every change that was sent has been saved."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Clear this list" onPress={clearList} />}
    >
      <List
        data={refusals}
        keyExtractor={entry => String(entry.index)}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.introduction}>
            These changes were undone. Items that were meant for a drawer that
            doesn’t exist are in Unsorted.
          </Text>
        }
        renderItem={({ item: entry, index }) => (
          <CardCell
            isFirst={index === 0}
            isLast={index === refusals.length - 1}
          >
            <Row
              title={entry.description}
              subtitle={formatDateTime(entry.updatedAt)}
            >
              <Text variant="detail" color="warning">
                {getRefusalMessage(entry.refusal)}
              </Text>
            </Row>
          </CardCell>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: SPACING.md },
});

import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { formatCount } from '#domain/text';
import { Card } from '../../common/card.js';
import { SPACING } from '../../common/theme.js';
import { EmailVerificationCard } from '../../components/email-verification-card.js';
import { LocationRow } from '../../components/location-row.js';
import { InvitationCards } from '../../components/sharing/invitation-cards.js';
import { useInventory } from '../../store/hooks.js';
import { selectUnsortedCount } from '../../store/selectors.js';

function UnsortedCard() {
  const navigation = useNavigation();
  const itemCount = useInventory(selectUnsortedCount);
  if (itemCount === 0) {
    return null;
  }
  return (
    <Card>
      <LocationRow
        drawer={null}
        subtitle={`${formatCount(itemCount, 'item')} to put away`}
        hasChevron
        onPress={() => navigation.navigate('Unsorted')}
      />
    </Card>
  );
}

/** The cards above the organizers. Each renders nothing until it applies. */
export function HomeCards() {
  return (
    <View style={styles.cards}>
      <InvitationCards />
      <EmailVerificationCard />
      <UnsortedCard />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });

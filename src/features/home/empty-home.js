import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { CabinetLogo } from '../../canvas/cabinet-logo.js';
import { Button } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { ScrollBody } from '../../common/screen.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';
import { useIsShortWindow } from '../../components/use-is-short-window.js';
import { createOrganizer } from '../../store/actions/organizers.js';
import { useSession } from '../../store/hooks.js';
import { HomeCards } from './home-cards.js';
import { SAMPLE_CABINET } from './sample-cabinet.js';

export function EmptyHome() {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollBody>
      <HomeCards />
      <View style={styles.introduction}>
        {!isShortWindow && <CabinetLogo variant="blank" width={160} />}
        <Card isPadded style={styles.card}>
          <Text role="heading" variant="heading" style={styles.text}>
            Map your first cabinet
          </Text>
          <Text color="textMuted" style={styles.text}>
            Pick its shape, note what each drawer holds, and find anything in
            seconds.
          </Text>
          <Button
            label="Import a spreadsheet"
            icon="file-import-outline"
            variant="text"
            onPress={() => navigation.navigate('Import')}
          />
        </Card>
      </View>
    </ScrollBody>
  );
}

export function EmptyHomeActions({ onCreateOrganizer }) {
  const session = useSession();
  const navigation = useNavigation();

  function createSampleCabinet() {
    const { organizerId } = createOrganizer(session, SAMPLE_CABINET);
    if (organizerId) {
      navigation.navigate('Organizer', { organizerId });
    }
  }

  return (
    <>
      <Button
        label="Create organizer"
        icon="plus"
        onPress={onCreateOrganizer}
      />
      <Button
        label="Start from sample cabinet"
        variant="secondary"
        onPress={createSampleCabinet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  card: {
    alignSelf: 'stretch',
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  text: { textAlign: 'center' },
});

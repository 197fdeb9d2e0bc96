import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { CabinetLogo } from '../../canvas/cabinet-logo.js';
import { Button } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { ScrollBody } from '../../common/screen.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';
import { createOrganizer } from '../../store/actions/organizers.js';
import { useSession } from '../../store/hooks.js';
import { HomeCards } from './home-cards.js';
import { SAMPLE_CABINET } from './sample-cabinet.js';

const MIN_LOGO_WIDTH = 72;
const MAX_LOGO_WIDTH = 160;
const LOGO_MARGIN = 28;

/** Takes only the height that the cards leave, so it never pushes them out of view. */
function Illustration() {
  const [height, setHeight] = useState(0);
  const logoWidth = height - LOGO_MARGIN;
  return (
    <View
      style={styles.illustration}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {logoWidth >= MIN_LOGO_WIDTH && (
        <View style={styles.logo}>
          <CabinetLogo variant="blank" width={logoWidth} />
        </View>
      )}
    </View>
  );
}

export function EmptyHome() {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <HomeCards />
      <View style={styles.introduction}>
        <Illustration />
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
  introduction: { flexGrow: 1, justifyContent: 'center' },
  illustration: { flexGrow: 1, maxHeight: MAX_LOGO_WIDTH + LOGO_MARGIN },
  logo: { position: 'absolute', alignSelf: 'center' },
  card: {
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  text: { textAlign: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '../../common/banner.js';
import { Button, ButtonRow } from '../../common/button.js';
import { Footer } from '../../common/footer.js';
import { Text } from '../../common/text.js';
import { createThemedStyles, RADIUS, SPACING } from '../../common/theme.js';
import { Viewfinder } from '../photos/viewfinder.js';
import { useCodeReader } from './use-code-reader.js';

/**
 * The body of a screen that has no footer. `onScan({ value, symbology })`
 * returns an error message to reject a code. `actions` are extra buttons.
 */
export function CodeScanner({ symbologies, hint, isActive, actions, onScan }) {
  const styles = useStyles();
  const { errorMessage, handleFrameCodes, scanLibraryImage } = useCodeReader({
    symbologies,
    onScan,
  });
  const aspectRatio = symbologies.includes('qr') ? 1 : 1.6;

  return (
    <>
      <Viewfinder
        isActive={isActive}
        symbologies={symbologies}
        onCodes={handleFrameCodes}
      >
        <View style={[StyleSheet.absoluteFill, styles.guide]}>
          <View style={[styles.target, { aspectRatio }]} />
          <Text variant="detailStrong" color="headerText" style={styles.hint}>
            {hint}
          </Text>
        </View>
      </Viewfinder>
      {Boolean(errorMessage) && (
        <ErrorBanner isInset={false} message={errorMessage} />
      )}
      <Footer>
        <ButtonRow>
          <Button
            label="From photo"
            icon="image-outline"
            variant="secondary"
            onPress={scanLibraryImage}
          />
          {actions}
        </ButtonRow>
      </Footer>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  guide: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  target: {
    width: '72%',
    maxWidth: 320,
    borderRadius: RADIUS.sheet,
    borderWidth: 3,
    borderColor: colors.accent,
    // The spread dims everything outside the target.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  hint: {
    position: 'absolute',
    bottom: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    textAlign: 'center',
  },
}));

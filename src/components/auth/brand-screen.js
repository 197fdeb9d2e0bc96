import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CabinetLogo } from '../../canvas/cabinet-logo.js';
import { ScrollScreen } from '../../common/screen.js';
import { Text } from '../../common/text.js';
import { createThemedStyles, SPACING } from '../../common/theme.js';

const MIN_TALL_WINDOW_HEIGHT = 720;

/** A screen headed by the logo, which yields its space to an open keyboard. */
export function BrandScreen(screenProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScrollScreen
      title="Drawerdex"
      leading="none"
      header={isKeyboardVisible ? null : <BrandHeader />}
      {...screenProps}
    />
  );
}

function BrandHeader() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const padding = isTall ? SPACING.xxl : SPACING.sm;

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top + padding,
          paddingBottom: padding + SPACING.xs,
        },
      ]}
    >
      <CabinetLogo width={isTall ? 152 : 84} />
      <Text
        role="heading"
        variant="display"
        color="headerText"
        maxFontSizeMultiplier={1.3}
        style={isTall && styles.name}
      >
        Drawerdex
      </Text>
      <Text color="headerTextMuted" maxFontSizeMultiplier={1.3}>
        Know which drawer it’s in.
      </Text>
    </View>
  );
}

function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    // Android emits only the "Did" events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    alignItems: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.header,
  },
  name: { marginTop: SPACING.lg },
}));

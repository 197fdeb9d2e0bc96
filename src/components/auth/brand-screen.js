import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CabinetLogo } from '../../canvas/cabinet-logo.js';
import { useKeyboardTop } from '../../common/keyboard-safe-view.js';
import { ScrollScreen } from '../../common/screen.js';
import { Text } from '../../common/text.js';
import { createThemedStyles, SPACING } from '../../common/theme.js';
import { useIsShortWindow } from '../use-is-short-window.js';

/** A screen headed by the logo, which yields its space to an open keyboard. */
export function BrandScreen(screenProps) {
  const isKeyboardVisible = useKeyboardTop() > 0;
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
  const isTall = !useIsShortWindow();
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

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    alignItems: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.header,
  },
  name: { marginTop: SPACING.lg },
}));

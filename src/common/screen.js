import { createContext, use } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentColumn } from './content-column.js';
import { Footer } from './footer.js';
import { Header } from './header.js';
import { KeyboardSafeView } from './keyboard-safe-view.js';
import { Pegboard } from './pegboard.js';
import { createThemedStyles, SPACING } from './theme.js';

/** Its value is a node that every screen draws under its header. */
export const ScreenBannerContext = createContext(null);

export const ScrollPaddingTopContext = createContext(SPACING.lg);

const BottomInsetContext = createContext(0);

export function Screen({
  header,
  headerContent,
  toolbar,
  footer,
  hasPegboard = false,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  return (
    <KeyboardSafeView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {header ?? <Header {...headerProps}>{headerContent}</Header>}
      {banner}
      {toolbar}
      <View style={styles.body}>
        {hasPegboard && <Pegboard style={StyleSheet.absoluteFill} />}
        <BottomInsetContext value={footer ? 0 : insets.bottom}>
          <ContentColumn style={styles.body}>{children}</ContentColumn>
        </BottomInsetContext>
      </View>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardSafeView>
  );
}

export function ScrollScreen({ refreshControl, children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollBody refreshControl={refreshControl}>{children}</ScrollBody>
    </Screen>
  );
}

export function ScrollBody(props) {
  const styles = useStyles();
  const padding = useScrollPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, padding]}
      {...props}
    />
  );
}

/** Returns the padding that keeps scrolling content clear of the screen's edges and the home bar. */
export function useScrollPadding() {
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: use(ScrollPaddingTopContext),
    paddingBottom: SPACING.lg + use(BottomInsetContext),
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.md },
}));

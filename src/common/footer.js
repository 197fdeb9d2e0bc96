import { use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationContext } from '@react-navigation/native';
import { ContentColumn } from './content-column.js';
import { reserveNoticeOffset } from './notices.js';
import { createThemedStyles, SPACING } from './theme.js';

export function Footer({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const isFocused = useIsScreenFocused();

  useEffect(
    () => (isFocused ? reserveNoticeOffset(height) : undefined),
    [isFocused, height],
  );

  return (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom }]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <ContentColumn style={styles.content}>{children}</ContentColumn>
    </View>
  );
}

// useIsFocused would throw on the screens that render outside the navigator.
function useIsScreenFocused() {
  const navigation = use(NavigationContext);
  const [isFocused, setIsFocused] = useState(navigation?.isFocused() ?? true);
  useEffect(
    () => navigation?.addListener('focus', () => setIsFocused(true)),
    [navigation],
  );
  useEffect(
    () => navigation?.addListener('blur', () => setIsFocused(false)),
    [navigation],
  );
  return isFocused;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
}));

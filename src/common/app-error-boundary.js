import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { ErrorState } from './states.js';
import { createThemedStyles } from './theme.js';

export function AppErrorBoundary(props) {
  return <ErrorBoundary FallbackComponent={ErrorFallback} {...props} />;
}

function ErrorFallback({ resetErrorBoundary }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ErrorState
        message="Drawerdex could not show this screen. Everything that you saved is safe."
        onRetry={resetErrorBoundary}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

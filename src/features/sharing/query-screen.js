import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { Screen, ScrollScreen } from '../../common/screen.js';
import { ErrorState, LoadingState, OfflineState } from '../../common/states.js';
import { useTheme } from '../../common/theme.js';
import { getErrorMessage } from '../../store/error-messages.js';

/** Shows `renderContent(query.data)` and `footer`, or the offline, error or loading state. */
export function QueryScreen({
  query,
  offlineMessage,
  footer,
  renderContent,
  ...headerProps
}) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  if (query.isOffline || !query.isSuccess) {
    return (
      <Screen {...headerProps}>
        <QueryState query={query} offlineMessage={offlineMessage} />
      </Screen>
    );
  }
  return (
    <ScrollScreen
      {...headerProps}
      footer={footer}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.textMuted}
          onRefresh={refreshQuery}
        />
      }
    >
      {renderContent(query.data)}
    </ScrollScreen>
  );
}

function QueryState({ query, offlineMessage }) {
  if (query.isOffline) {
    return <OfflineState message={offlineMessage} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return <LoadingState />;
}

import { useEffect, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Banner } from '../../common/banner.js';
import { showNotice } from '../../common/notices.js';
import { useTheme } from '../../common/theme.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { useSession, useSessionState } from '../../store/hooks.js';

/** A guest's copy has no listener, so it is fetched on open and on pull-to-refresh. */
export function GuestView({ ownerId, children }) {
  const { sync } = useSession();
  const { colors } = useTheme();
  const ownerName = useSessionState(
    ({ access }) => access?.displayNames[ownerId],
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    sync.refreshShares();
  }, [sync]);

  async function refreshOrganizer() {
    setIsRefreshing(true);
    try {
      await sync.syncEverything();
      showNotice({ message: 'Up to date' });
    } catch (error) {
      showNotice({ message: getErrorMessage(error), tone: 'danger' });
    }
    setIsRefreshing(false);
  }

  return (
    <>
      <Banner
        icon="eye-outline"
        message={ownerName ? `View only · Shared by ${ownerName}` : 'View only'}
        action={{
          label: 'Refresh',
          isLoading: isRefreshing,
          onPress: refreshOrganizer,
        }}
      />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.textMuted}
            onRefresh={refreshOrganizer}
          />
        }
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../common/icon.js';
import { ProgressBar } from '../../common/progress-bar.js';
import { createThemedStyles, RADIUS, SPACING } from '../../common/theme.js';
import { useLocalValue } from '../../store/hooks.js';
import {
  uploadProgressStore,
  UPLOADS_KEY,
} from '../../store/photos/photo-state.js';

export function UploadIndicator({ photoUrl }) {
  const styles = useStyles();
  const [uploads] = useLocalValue(UPLOADS_KEY);
  const progress = useStore(uploadProgressStore, state => state[photoUrl]);

  if (progress !== undefined) {
    return (
      <ProgressBar
        label="Uploading photo"
        progress={progress}
        style={styles.progressBar}
      />
    );
  }
  if (!uploads?.some(upload => upload.photoUrl === photoUrl)) {
    return null;
  }
  return (
    <View accessible aria-label="Waiting to upload" style={styles.badge}>
      <Icon name="cloud-clock-outline" size={16} color="headerText" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progressBar: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: SPACING.xs,
  },
  badge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.scrim,
  },
}));

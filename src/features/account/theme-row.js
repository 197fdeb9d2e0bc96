import { Row } from '../../common/row.js';
import { useOverlays } from '../../common/use-overlays.js';
import { updatePreferences } from '../../store/actions/preferences.js';
import { useSession, useSessionState } from '../../store/hooks.js';

const THEME_OPTIONS = {
  system: { label: 'System', icon: 'cellphone' },
  light: { label: 'Light', icon: 'white-balance-sunny' },
  dark: { label: 'Dark', icon: 'weather-night' },
};

export function ThemeRow() {
  const session = useSession();
  const currentTheme = useSessionState(state => state.profile.theme);
  const { showActionSheet } = useOverlays();

  function showThemeOptions() {
    const actions = Object.entries(THEME_OPTIONS).map(([theme, option]) => ({
      ...option,
      isSelected: theme === currentTheme,
      onPress: () => updatePreferences(session, { theme }),
    }));
    showActionSheet({ title: 'Theme', groups: [actions] });
  }

  return (
    <Row
      icon="theme-light-dark"
      title="Theme"
      value={THEME_OPTIONS[currentTheme].label}
      hasChevron
      onPress={showThemeOptions}
    />
  );
}

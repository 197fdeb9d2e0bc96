import { render, screen } from '@testing-library/react-native';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { Text } from '../../../src/common/text.js';
import { ThemeProvider, THEMES } from '../../../src/common/theme.js';
import { TONES } from '../../../src/common/tones.js';

jest.useFakeTimers();

describe.each(Object.keys(THEMES))('%s theme', themeName => {
  const { colors } = THEMES[themeName];
  const textPairs = ['background', 'surface', 'surfaceInset'].flatMap(
    background =>
      ['text', 'textMuted', 'primary', 'danger'].map(foreground => ({
        foreground,
        background,
      })),
  );
  const headerPairs = ['headerText', 'headerTextMuted', 'accent'].map(
    foreground => ({
      foreground,
      background: 'header',
    }),
  );
  extend([a11yPlugin]);

  test('gives every text color a contrast of at least 4.5', () => {
    const lowContrastPairs = [
      ...textPairs,
      ...headerPairs,
      ...Object.values(TONES),
    ].filter(
      ({ foreground, background }) =>
        colord(colors[foreground]).contrast(colors[background]) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  });

  test('applies when it is the preference', async () => {
    await render(
      <ThemeProvider preference={themeName}>
        <Text>Screws</Text>
      </ThemeProvider>,
    );

    expect(screen.getByText('Screws')).toHaveStyle({ color: colors.text });
  });
});

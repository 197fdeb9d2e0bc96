/** The color roles of each tone of a badge or banner. */
export const TONES = {
  neutral: { foreground: 'text', background: 'surfaceInset' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  inverse: { foreground: 'inverseText', background: 'inverseSurface' },
  accent: { foreground: 'onAccent', background: 'accent' },
};

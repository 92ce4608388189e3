export const colors = {
  background: '#0D1013',
  surface: '#171B20',
  surfaceRaised: '#222830',
  outline: '#323A44',
  text: '#F2F4F6',
  textMuted: '#9CA7B3',
  accent: '#FF8A2B',
  onAccent: '#1A0D02',
  success: '#4CD98A',
  warning: '#FFD04D',
  error: '#FF6B63',
  info: '#6FC3FF',
  steel: '#7C8996',
  steelDark: '#56616D',
  backdrop: 'rgba(0, 0, 0, 0.72)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { tag: 6, control: 12, card: 16, sheet: 24 };
export const sizes = { touchTarget: 48, button: 56 };

export const fontFamilies = {
  condensed: 'BarlowCondensed_600SemiBold',
  regular: 'Barlow_400Regular',
  semibold: 'Barlow_600SemiBold',
};

const readoutFont = { fontFamily: fontFamilies.condensed, fontVariant: ['tabular-nums'] };

export const textStyles = {
  display: { fontFamily: fontFamilies.condensed, fontSize: 34, lineHeight: 38 },
  title: { fontFamily: fontFamilies.condensed, fontSize: 24, lineHeight: 28 },
  readout: { ...readoutFont, fontSize: 30, lineHeight: 34 },
  readoutSmall: { ...readoutFont, fontSize: 22, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};

/** Layouts are designed up to this multiple of the system text size. */
export const MAX_FONT_SCALE = 1.3;

export const GRADE_TONES = { A: 'success', B: 'success', C: 'warning', D: 'error', F: 'error' };

/** @param {string} hexColor `#RRGGBB` */
export function applyOpacity(hexColor, opacity) {
  const alphaByte = Math.round(opacity * 255);
  return `${hexColor}${alphaByte.toString(16).padStart(2, '0')}`;
}

import { colors, fontFamilies, radii, sizes } from '../../src/common/theme/theme.js';

export const FONT_MODULE_PATHS = {
  [fontFamilies.regular]: '@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf',
  [fontFamilies.condensed]: '@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf',
};

const fontFaces = Object.keys(FONT_MODULE_PATHS).map(
  (family) => `@font-face { font-family: ${family}; src: url(/fonts/${family}.ttf); font-display: swap; }`,
);

export const PAGE_STYLES = `
${fontFaces.join('\n')}
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; min-height: 100vh; padding: 16px; place-items: center;
  background: ${colors.background}; color: ${colors.text}; font: 16px/1.4 ${fontFamilies.regular}, sans-serif;
}
main { display: grid; gap: 16px; width: 100%; max-width: 380px; }
h1, .brand, .grade, .button { font-family: ${fontFamilies.condensed}, sans-serif; font-weight: 400; }
h1 { font-size: 28px; line-height: 1.1; }
p { color: ${colors.textMuted}; }
a { color: ${colors.accent}; }
.brand { font-size: 34px; }
.brand span { color: ${colors.accent}; }
.card {
  display: grid; gap: 8px; padding: 20px; border-radius: ${radii.card}px;
  background: radial-gradient(circle at 50% 40%, ${colors.surfaceRaised}, ${colors.surface} 70%);
}
.card svg { width: 60%; margin: 16px auto 24px; }
.label { font-size: 12px; letter-spacing: 1px; text-transform: uppercase; }
.result { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.grade {
  display: grid; flex: none; width: 60px; height: 60px; place-items: center;
  border: 2px solid; border-radius: 14px; font-size: 38px; line-height: 1;
}
.button {
  display: grid; height: ${sizes.button}px; place-items: center; border-radius: ${radii.card}px;
  background: ${colors.accent}; color: ${colors.onAccent}; font-size: 22px; text-decoration: none;
}
nav { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 20px; }
nav a { line-height: ${sizes.touchTarget}px; }
.footnote { font-size: 13px; text-align: center; }
`;

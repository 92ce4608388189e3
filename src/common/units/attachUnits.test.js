import { attachUnits, NO_BREAK_SPACE, WORD_JOINER } from './attachUnits.js';

test.each(['1/4 in', '500 in/min', '6.4 mm', '12.7 m/min', '24 ga', '17.0 V', '25 CFH', '11.8 L/min'])(
  'a line cannot break inside "%s"',
  (quantityText) => {
    const expectedText = `Try ${quantityText.replace(' ', NO_BREAK_SPACE)} next.`;
    expect(attachUnits(`Try ${quantityText} next.`)).toBe(expectedText);
  },
);

test('a line cannot break inside a range', () => {
  expect(attachUnits('a 5–15° push')).toBe(`a 5–${WORD_JOINER}15° push`);
});

test('a word that only starts like a unit keeps its space', () => {
  expect(attachUnits('3 inspections, 24 saved')).toBe('3 inspections, 24 saved');
});

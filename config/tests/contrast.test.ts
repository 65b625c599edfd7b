import { gradients, themes } from '../theme';

const WCAG_AA_TEXT = 4.5;

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.values(themes))(
  'all $scheme text is readable on its grounds',
  ({ colors, tones }) => {
    const on = (grounds, text) => grounds.map((ground) => [text, ground]);
    const surfaces = [colors.page, colors.card];
    const pairs = [
      ...[colors.heading, colors.body, colors.quiet].flatMap((text) => on(surfaces, text)),
      ...Object.values(tones).flatMap(({ text, tint }) =>
        on([...surfaces, colors.fill, tint], text)
      ),
      ...Object.values(tones).map(({ onSolid, solid }) => [onSolid, solid]),
      ...on([colors.ownBubble, ...gradients.green, ...gradients.violet], colors.inverse),
      [tones.danger.text, colors.mistakeMark],
      [tones.brand.text, colors.fixMark],
    ];
    expect(pairs.filter((pair) => contrast(pair) < WCAG_AA_TEXT)).toEqual([]);
  }
);

import { palettes } from "./theme";

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast([text, ground]: readonly [string, string]) {
  const ratio = (luminance(text) + 0.05) / (luminance(ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test("contrast follows WCAG's reference values", () => {
  expect(contrast(["#000000", "#ffffff"])).toBeCloseTo(21);
  expect(contrast(["#767676", "#ffffff"])).toBeCloseTo(4.54, 2);
});

test.each(Object.values(palettes))(
  "$scheme text has a contrast of 4.5 on every ground",
  ({ colors, tones }) => {
    const toneTexts = Object.values(tones).map(({ text }) => text);
    const grounds = [colors.page, colors.surface, ...Object.values(tones).map(({ tint }) => tint)];
    const pairs = [
      ...[colors.text, colors.quiet, ...toneTexts].flatMap((text) =>
        grounds.map((ground) => [text, ground] as const),
      ),
      ...toneTexts.map((fill) => [colors.onFill, fill] as const),
      [colors.text, colors.raised] as const,
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);

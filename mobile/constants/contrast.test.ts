import { contrast, readableOnTint } from './contrast';
import { themes } from './theme';

describe.each(Object.values(themes))('$scheme theme', ({ colors, tints }) => {
  test.each(Object.entries(tints))('%s reads on every ground', (tone, tint) => {
    for (const ground of [colors.page, colors.surface, colors.inset, tint]) {
      expect(contrast(colors[tone], ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(['#FFFF00', '#FFFFFF', '#000000', '#808080'])('a %s label reads', (color) => {
    const { text, fill } = readableOnTint(color, colors.surface, colors.text);
    expect(contrast(text, fill)).toBeGreaterThanOrEqual(4.5);
  });
});

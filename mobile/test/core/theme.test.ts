import { COLORS } from '../../src/core/theme/colors';

const channels = (color: string) => color.match(/\w\w/g)!.map((hex) => parseInt(hex, 16) / 255);

/** WCAG 2 relative luminance. A translucent colour is laid over `beneath` first. */
function luminance(color: string, beneath: string) {
  const [top, under] = [channels(color), channels(beneath)];
  const opacity = top[3] ?? 1;
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = top[index] * opacity + under[index] * (1 - opacity);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

test.each(Object.entries(COLORS))('%s text has a contrast of 4.5 on its grounds', (_, c) => {
  const anyText = [c.text, c.secondary, c.muted, c.accent, c.danger, c.success, c.ownCell];
  const uses = [
    { inks: anyText, grounds: [c.surface, c.canvas] },
    { inks: [c.text, c.secondary, c.accent], grounds: [c.subtle, c.accentTint] },
    { inks: [c.text, c.danger], grounds: [c.dangerTint] },
    { inks: [c.text], grounds: c.activity },
    { inks: [c.onAction], grounds: [c.action, c.dangerAction, ...c.ownBubble] },
    { inks: [c.onOwnQuote], grounds: [c.ownQuote] },
    { inks: [c.onOwnCell], grounds: [c.ownCell] },
    { inks: [c.onInverse, c.accentOnInverse], grounds: [c.inverse] },
    ...c.avatars.map(({ initial, tint }) => ({ inks: [initial], grounds: [tint] })),
  ];
  const contrast = (...pair: string[]) => {
    const levels = pair.map((color) => luminance(color, c.surface) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
  };

  const pairs = uses.flatMap(({ inks, grounds }) =>
    inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
  );
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  expect(contrast(c.onPhoto, c.photoBackdrop)).toBeCloseTo(21);
});

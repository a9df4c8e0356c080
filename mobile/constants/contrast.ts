type Rgb = [number, number, number];

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) || 0) as Rgb;

/** `amount` (0 to 1) of one #RRGGBB colour laid over another. */
export function blend(over: string, under: string, amount: number): string {
  const base = channels(under);
  const mixed = channels(over).map((value, at) => Math.round(value * amount + (base[at] ?? 0) * (1 - amount)));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function luminance(hex: string): number {
  const [red, green, blue] = channels(hex).map((value) => {
    const share = value / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  }) as Rgb;
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio. */
export function contrast(first: string, second: string): number {
  const [a, b] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(a, b) / Math.min(a, b);
}

/** Users pick any colour for a label: move it towards `ink` until it reads on its own tint. */
export function readableOnTint(color: string, surface: string, ink: string): { text: string; fill: string } {
  const fill = blend(color, surface, 0.14);
  for (let step = 0; step < 10; step++) {
    const text = blend(ink, color, step / 10);
    if (contrast(text, fill) >= 4.5) return { text, fill };
  }
  return { text: ink, fill };
}

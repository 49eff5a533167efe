const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** `#rrggbb` or `#rrggbbaa` → channels from 0 to 1. */
function parseColor(color) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

function calculateLuminance(color, baseColor = color) {
  const { channels, alpha } = parseColor(color);
  return parseColor(baseColor)
    .channels.map((base, index) => alpha * channels[index] + (1 - alpha) * base)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

/** Returns the WCAG 2 contrast ratio. A translucent `backgroundColor` is drawn over `baseColor`. */
export function calculateContrast(textColor, backgroundColor, baseColor) {
  const luminances = [
    calculateLuminance(textColor),
    calculateLuminance(backgroundColor, baseColor),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

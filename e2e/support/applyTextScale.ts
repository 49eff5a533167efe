/**
 * Runs in the page, and sizes its text as a phone would. The browser has no system text size, and
 * react-native-web ignores the props that limit or shrink it, so they are read from React's tree.
 */
export function applyTextScale(textScale) {
  function readTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    const props = {};
    let fiber = element[fiberKey]?.return;
    // The components between this DOM element and its parent element.
    while (fiber && typeof fiber.type !== 'string') {
      Object.assign(props, fiber.memoizedProps);
      fiber = fiber.return;
    }
    return props;
  }

  function shrinkToFit(element) {
    const textRange = document.createRange();
    textRange.selectNodeContents(element);
    const isOverflowing = () =>
      textRange.getBoundingClientRect().width > element.getBoundingClientRect().width;
    while (isOverflowing() && parseFloat(element.style.fontSize) > 1) {
      element.style.fontSize = `${parseFloat(element.style.fontSize) - 0.5}px`;
    }
  }

  const texts = [
    ...document.querySelectorAll(':is([dir], [dir] span, input):not([data-scaled])'),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const props = readTextProps(element);
    return { element, props, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });

  for (const { element, props, fontSize, lineHeight } of texts) {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = props;
    const scale = allowFontScaling ? Math.min(textScale, maxFontSizeMultiplier) : 1;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
  for (const { element, props } of texts) {
    if (props.adjustsFontSizeToFit) shrinkToFit(element);
  }
}

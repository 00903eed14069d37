import { Dimensions, type TextProps } from "react-native";

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** React Native Web drops the scaling props, so they are read from the component that rendered `element`. */
function getMaxScale(element: HTMLElement): number {
  let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"))?.[1] as Fiber | null;
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates the system's text size setting, which a browser does not pass on to React Native. */
export function simulateTextScale(textScale: number): void {
  Object.assign(Dimensions.get("window"), { fontScale: textScale });
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('.device [dir="auto"]:not([data-is-scaled])')) {
      element.dataset.isScaled = "true";
      const scale = Math.min(textScale, getMaxScale(element));
      if (scale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}

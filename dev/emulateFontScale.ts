interface Fiber {
  return: Fiber | null;
  memoizedProps: {maxFontSizeMultiplier?: number} | null;
}

/** react-native-web drops maxFontSizeMultiplier, so only the element's React ancestors have it. */
function findMaxScale(element: HTMLElement): number {
  const [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  for (let ancestor: Fiber | null = fiber; ancestor; ancestor = ancestor.return) {
    const maxScale = ancestor.memoizedProps?.maxFontSizeMultiplier;
    if (maxScale !== undefined) {
      return maxScale;
    }
  }
  return 1;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, findMaxScale(element));
  const {fontSize, lineHeight} = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  element.dataset.scaled = '';
}

/** Scales text as a phone's font size setting does. react-native-web has no such setting. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const observer = new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>('#app [dir=auto]:not([data-scaled])')
      .forEach(element => scaleText(element, fontScale)),
  );
  observer.observe(document.body, {subtree: true, childList: true});
}

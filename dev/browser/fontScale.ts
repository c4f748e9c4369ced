import { Dimensions } from 'react-native';
import {
  getMaxFontScale,
  MAX_HEADER_FONT_SCALE,
} from '../../src/constants/typography';

const TEXT_SELECTOR = '[dir=auto]:not([data-scaled])';
/** The app sets `allowFontScaling={false}` inside charts and decorations. */
const FIXED_TEXT_SELECTOR = '[role=figure] *, [aria-hidden=true] *';

/**
 * Approximates a phone's text size setting. react-native-web always reports a
 * `fontScale` of 1, and ignores `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    ].filter(element => !element.matches(FIXED_TEXT_SELECTOR));
    elements.forEach(element => scaleText(element, fontScale));
    elements.filter(isFittedText).forEach(shrinkTextToFit);
  }).observe(document.body, {
    childList: true,
    subtree: true,
    // A screen in the background is `aria-hidden` until the user returns to it.
    attributeFilter: ['aria-hidden'],
  });
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const style = getComputedStyle(element);
  const fontSize = parseFloat(style.fontSize);
  const lineHeight = parseFloat(style.lineHeight);
  const isHeaderTitle = element.matches('h1') && isFittedText(element);
  const scale = Math.min(
    fontScale,
    isHeaderTitle ? MAX_HEADER_FONT_SCALE : getMaxFontScale(fontSize),
  );
  element.dataset.scaled = 'true';
  element.style.fontSize = `${fontSize * scale}px`;
  element.style.lineHeight = lineHeight ? `${lineHeight * scale}px` : 'normal';
}

/** Titles and large amounts with a line limit use `adjustsFontSizeToFit`. */
function isFittedText(element: HTMLElement): boolean {
  const { fontFamily, textOverflow } = getComputedStyle(element);
  return fontFamily.includes('Sora') && textOverflow === 'ellipsis';
}

function shrinkTextToFit({
  style,
  clientWidth,
  scrollWidth,
}: HTMLElement): void {
  if (scrollWidth > clientWidth) {
    const fontSize = (parseFloat(style.fontSize) * clientWidth) / scrollWidth;
    style.fontSize = `${Math.floor(fontSize)}px`;
  }
}

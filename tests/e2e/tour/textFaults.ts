import { PLURAL_SUFFIX, textsIn } from '@/tests/support/texts';

const KEYS = new Set(
  [...textsIn('en').keys()]
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    .flatMap((key) => [key, key.split(':')[1]])
);

/** Runs in the page. Each view clips what overflows it, so the page's own width tells little. */
function measureTexts() {
  function boxesOf(node, start, end) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function scrollsOrEndsInEllipsis(element) {
    if (!element) return false;
    const { overflowX, textOverflow } = getComputedStyle(element);
    if (overflowX === 'auto' || textOverflow === 'ellipsis') return true;
    return scrollsOrEndsInEllipsis(element.parentElement);
  }

  const texts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const words = [...node.data.matchAll(/[\p{sc=Latin}\p{sc=Devanagari}\d]+/gu)].map((word) =>
      boxesOf(node, word.index, word.index + word[0].length)
    );
    const isOutside = words.flat().some(({ left, right }) => left < 0 || right > innerWidth);
    texts.push({
      text: node.data,
      overflows: isOutside && !scrollsOrEndsInEllipsis(node.parentElement),
      breaksAWord: words.some((boxes) => boxes.some(({ top }) => top >= boxes[0].bottom - 4)),
    });
  }
  for (const element of document.querySelectorAll('[aria-label]')) {
    texts.push({ text: element.ariaLabel });
  }
  return texts;
}

export async function findTextFaults(page, { mayBreakWords = false } = {}) {
  const faults = [];
  for (const { text, overflows, breaksAWord } of await page.evaluate(measureTexts)) {
    if (KEYS.has(text) || text.includes('{{')) faults.push(`Not translated: ${text}`);
    if (overflows) faults.push(`Off the screen: ${text}`);
    if (breaksAWord && !mayBreakWords) faults.push(`Broken in mid-word: ${text}`);
  }
  return faults;
}

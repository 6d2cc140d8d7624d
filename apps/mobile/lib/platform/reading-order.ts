import { Platform, type View } from 'react-native';

/** A moved element is laid out again, so each move gets a frame of its own. */
const MOVE_INTERVAL_MS = 80;

let moveTimer: ReturnType<typeof setTimeout> | undefined;

/** Returns false if the siblings of `element` are in order already. */
function moveOneSibling(element: HTMLElement): boolean {
  const siblings = Array.from(element.parentElement?.children ?? []) as HTMLElement[];
  const sorted = siblings.sort((left, right) => left.offsetTop - right.offsetTop);
  // A moved element would lose focus, so the others are arranged outwards from the focused one.
  const focusedIndex = sorted.findIndex((sibling) => sibling.contains(document.activeElement));
  const gaps = sorted.flatMap((upper, index) => {
    const lower = sorted[index + 1];
    return lower && upper.nextElementSibling !== lower ? [{ upper, lower, index }] : [];
  });
  const gapBelow = gaps.find(({ index }) => index >= focusedIndex);
  const lastGap = gaps.at(-1);
  if (gapBelow) gapBelow.upper.after(gapBelow.lower);
  else lastGap?.lower.before(lastGap.upper);
  return gaps.length > 0;
}

/**
 * Sorts `view` and its siblings from top to bottom in the document, whose order a browser's Tab key
 * and screen reader follow. A phone follows their positions.
 */
export function scheduleSiblingSort(view: View | null): void {
  if (Platform.OS !== 'web' || !(view instanceof HTMLElement)) return;
  clearTimeout(moveTimer);
  moveTimer = setTimeout(() => {
    if (moveOneSibling(view)) scheduleSiblingSort(view);
  }, MOVE_INTERVAL_MS);
}

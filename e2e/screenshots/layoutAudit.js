/** Runs in the page. Returns a description of each control, cube or text that is badly placed. */
export function findLayoutProblems({insets, hinge}) {
  const MIN_TOUCH_SIZE = 43.5;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR = '[role=button], [role=radio], [role=switch], [role=link]';
  const ITEM_SELECTOR = `${CONTROL_SELECTOR}, [style*=Fredoka], [role=img]:has(canvas)`;

  const [top, right, bottom, left] = insets.split(',').map(Number);
  const safeArea = new DOMRect(left, top, innerWidth - left - right, innerHeight - top - bottom);
  const hingeRect = hinge && new DOMRect(...hinge.split(',').map(Number));

  function intersectRects(a, b) {
    const x = Math.max(a.left, b.left);
    const y = Math.max(a.top, b.top);
    return new DOMRect(
      x,
      y,
      Math.max(0, Math.min(a.right, b.right) - x),
      Math.max(0, Math.min(a.bottom, b.bottom) - y),
    );
  }

  const hasArea = rect => rect.width > TOLERANCE && rect.height > TOLERANCE;

  function isInside(rect, container) {
    const shared = intersectRects(rect, container);
    return rect.width - shared.width <= TOLERANCE && rect.height - shared.height <= TOLERANCE;
  }

  function getVisibleRect(element) {
    let rect = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowY === 'auto') {
        rect = intersectRects(rect, parent.getBoundingClientRect());
      }
    }
    return rect;
  }

  function hasBrokenWord(element) {
    const textNode = element.firstChild;
    return [...(textNode?.nodeValue ?? '').matchAll(/\w+/g)].some(match => {
      const range = new Range();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return range.getClientRects().length > 1;
    });
  }

  const root = document.querySelector('[aria-modal=true]') ?? document;
  const items = [...root.querySelectorAll(ITEM_SELECTOR)]
    .filter(element => !element.closest('[aria-hidden=true]'))
    .map(element => ({
      element,
      rect: getVisibleRect(element),
      name: element.ariaLabel ?? element.textContent,
    }))
    .filter(({rect}) => hasArea(rect));

  return items.flatMap(({element, rect, name}, index) => {
    const control = element.closest(CONTROL_SELECTOR);
    const isText = element.matches('[style*=Fredoka]');
    // The net's cells are shortcuts; the enlarged face has the full-size ones.
    const needsTouchSize = control === element && !name.startsWith('Flat cube');
    const overlapped = items
      .slice(index + 1)
      .find(
        other =>
          !element.contains(other.element) &&
          name !== 'Circle Map' &&
          hasArea(intersectRects(rect, other.rect)),
      );
    return [
      !isInside(rect, safeArea) && 'leaves the safe area',
      hingeRect && hasArea(intersectRects(rect, hingeRect)) && 'lies on the hinge',
      needsTouchSize &&
        Math.min(element.offsetWidth, element.offsetHeight) < MIN_TOUCH_SIZE &&
        'is too small',
      isText && control && !isInside(rect, control.getBoundingClientRect()) && 'leaves its control',
      isText &&
        (element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 4) &&
        'is clipped',
      isText && hasBrokenWord(element) && 'breaks inside a word',
      overlapped && `overlaps "${overlapped.name}"`,
    ]
      .filter(Boolean)
      .map(problem => `"${name}" ${problem}`);
  });
}

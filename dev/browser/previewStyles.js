/** As on a phone: swipes neither select text nor leave the page, and text follows `fontScale`. */
export function addPreviewStyles(fontScale) {
  const style = document.createElement('style');
  style.textContent = `html, body { user-select: none; overscroll-behavior: none; } [style*='Fredoka'] { zoom: ${fontScale}; }`;
  document.head.append(style);
}

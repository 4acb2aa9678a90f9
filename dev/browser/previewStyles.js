/** Makes text behave as on a phone: not selectable, and enlarged by the system's `fontScale`. */
export function addPreviewStyles(fontScale) {
  const style = document.createElement('style');
  style.textContent = `body { user-select: none; } [style*='Fredoka'] { zoom: ${fontScale}; }`;
  document.head.append(style);
}

export function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/** Returns "1 step" or "2 steps"; `noun` takes a regular plural. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns whole elapsed time as "m:ss". */
export function formatDuration(durationMs) {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

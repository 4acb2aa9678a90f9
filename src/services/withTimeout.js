/** Settles as `promise` does, or rejects after `timeoutMs`. It does not cancel `promise`. */
export function withTimeout(promise, timeoutMs) {
  let timerId;
  const timeout = new Promise((_, reject) => {
    timerId = setTimeout(() => reject(new Error(`timeoutMs ${timeoutMs} elapsed`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}

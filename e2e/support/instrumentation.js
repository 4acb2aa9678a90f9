/** Runs in the page before the app, and counts what the app uses in `window.usage`. */
function countUsage() {
  const contexts = new Set();
  const timerIds = new Set();
  const usage = {commitCount: 0, drawCallCounts: [], frameTimesMs: []};
  window.usage = usage;
  window.readResources = () => ({
    contextCount: [...contexts].filter(reference => reference.deref()?.isContextLost() === false)
      .length,
    timerCount: timerIds.size,
  });

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (usage.commitCount += 1),
    onCommitFiberUnmount() {},
  };

  function observeCalls(target, methodName, onCall) {
    const original = target[methodName];
    target[methodName] = function callAndObserve(...args) {
      const result = original.apply(this, args);
      onCall({receiver: this, args, result});
      return result;
    };
  }

  observeCalls(HTMLCanvasElement.prototype, 'getContext', ({result}) => {
    if (result?.isContextLost && ![...contexts].some(reference => reference.deref() === result)) {
      contexts.add(new WeakRef(result));
    }
  });

  // three clears the cube's canvas once per frame.
  const isCubeContext = gl => gl.canvas.closest('[aria-label^=Cube]') !== null;
  const glPrototype = WebGL2RenderingContext.prototype;
  observeCalls(glPrototype, 'clear', ({receiver}) => {
    if (isCubeContext(receiver)) {
      usage.drawCallCounts.push(0);
      usage.frameTimesMs.push(performance.now());
    }
  });
  for (const methodName of [
    'drawArrays',
    'drawElements',
    'drawArraysInstanced',
    'drawElementsInstanced',
  ]) {
    observeCalls(
      glPrototype,
      methodName,
      ({receiver}) =>
        isCubeContext(receiver) && usage.drawCallCounts.push(usage.drawCallCounts.pop() + 1),
    );
  }

  const {setTimeout: setNativeTimeout} = window;
  observeCalls(window, 'setTimeout', ({args: [, delayMs], result}) => {
    timerIds.add(result);
    setNativeTimeout(() => timerIds.delete(result), delayMs);
  });
  observeCalls(window, 'setInterval', ({result}) => timerIds.add(result));
  observeCalls(window, 'clearTimeout', ({args: [id]}) => timerIds.delete(id));
  observeCalls(window, 'clearInterval', ({args: [id]}) => timerIds.delete(id));
}

export function instrumentPage(page) {
  return page.addInitScript(countUsage);
}

/** Returns the React commits, and each cube frame's draw calls and time, during `runActions`. */
export async function measureUsage(page, runActions) {
  await page.evaluate(() =>
    Object.assign(window.usage, {commitCount: 0, drawCallCounts: [], frameTimesMs: []}),
  );
  await runActions();
  return page.evaluate(() => window.usage);
}

/** Returns the live GL contexts, the pending timers and the listeners on the window and document. */
export async function readResources(page) {
  const session = await page.context().newCDPSession(page);
  const {result} = await session.send('Runtime.evaluate', {
    expression:
      '[window, document].flatMap(target => Object.values(getEventListeners(target))).flat().length',
    includeCommandLineAPI: true,
  });
  return {...(await page.evaluate(() => window.readResources())), listenerCount: result.value};
}

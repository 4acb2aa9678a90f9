/** Creates the hinge service on top of `hingeModule` (modules/fold-hinge), which is null on iOS. */
export function createHingeService(hingeModule) {
  // The module reports its initial value to the first listener only; later ones get this copy.
  let latestHinge = null;

  /**
   * Calls `listener` at once and on each change with the `{x, y, width, height}` of the separating
   * hinge or fold in dp window coordinates, or null. Returns the function that unsubscribes.
   */
  function subscribe(listener) {
    listener(latestHinge);
    const subscription = hingeModule?.addListener('onHingeChange', event => {
      latestHinge = event.hinge ?? null;
      listener(latestHinge);
    });
    return () => subscription?.remove();
  }

  return {subscribe};
}

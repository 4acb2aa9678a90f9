// Hermes has no FinalizationRegistry, and three's renderer creates one to free the GL resources of
// collected objects. The cube renderer disposes everything itself, so an inert one loses nothing.
globalThis.FinalizationRegistry ??= class InertFinalizationRegistry {
  register() {}
  unregister() {}
};

// The browser preview has its own entry point, because a phone bundle cannot resolve CanvasKit.
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';

const icon = require('../src/assets/icons/icon.png');
document.head.append(Object.assign(document.createElement('link'), {rel: 'icon', href: icon.uri}));

// Skia binds to CanvasKit when it is first imported, so the app is required only afterward.
LoadSkiaWeb({locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm')}).then(() => {
  const {registerApp} = require('./registerApp');
  const {createBrowserServices} = require('./browser/browserServices');
  const {addPreviewStyles} = require('./browser/previewStyles');
  const parameters = new URLSearchParams(window.location.search);
  addPreviewStyles(Number(parameters.get('fontScale') ?? 1));
  registerApp(createBrowserServices(parameters));
});

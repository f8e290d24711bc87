import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Skia reads the CanvasKit global at import, so the app is required only once that is set.
function registerDevApp() {
  registerRootComponent(require('./DevApp').DevApp);
}

if (Platform.OS === 'web') {
  // public/index.html loads the script that defines CanvasKitInit.
  globalThis.CanvasKitInit().then((canvasKit) => {
    globalThis.CanvasKit = canvasKit;
    registerDevApp();
  });
} else {
  registerDevApp();
}

async function startPreview() {
  globalThis.CanvasKit = await globalThis.CanvasKitInit();
  // Skia reads globalThis.CanvasKit when it is imported, so the app is required afterwards.
  require('./run-app.js').runApp();
}

startPreview();

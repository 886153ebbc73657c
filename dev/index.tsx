import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

import './preview.css';

/** After a reload, the page that went before may take a moment to let go. */
const HANDOVER_MS = 1000;

const notice = Object.assign(document.createElement('p'), {
  className: 'notice',
  textContent: 'The Starhop preview is open elsewhere. Close that tab, and it will continue here.',
});
const noticeTimeout = setTimeout(() => document.body.prepend(notice), HANDOVER_MS);

// A browser's SQLite serves one tab at a time, so this tab waits its turn and then holds it until it closes.
void navigator.locks.request('starhop-preview', async () => {
  clearTimeout(noticeTimeout);
  notice.remove();
  // Skia reads CanvasKit as it is imported, so the app is loaded only afterwards.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKit).uri });
  registerRootComponent((await import('./Preview')).Preview);
  await new Promise(() => undefined);
});

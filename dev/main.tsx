import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {createRoot} from 'react-dom/client';

import {createPreviewCamera} from './camera/createPreviewCamera';
import {createPreviewServices} from './services/createPreviewServices';

async function startPreview() {
  await LoadSkiaWeb({locateFile: fileName => `/canvaskit/${fileName}`});
  // Skia reads global.CanvasKit during module evaluation, so App is imported after it has loaded.
  const {App} = await import('@/App');
  const services = await createPreviewServices();
  const cameraServices = createPreviewCamera(
    services.keyValueStore,
    document.getElementById('controls')!,
  );
  createRoot(document.getElementById('phone')!).render(
    <App services={{...services, ...cameraServices}} />,
  );
}

startPreview();

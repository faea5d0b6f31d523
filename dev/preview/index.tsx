import { registerRootComponent } from 'expo';

import { App } from '@/root';
import { createPreviewServices, type PreviewServices } from './create-services';
import { emulateFontScale } from './font-scale';

declare global {
  interface Window {
    /** The controls of the fakes, for the browser's console and for end-to-end tests. */
    fakes: PreviewServices;
    /** A test sets these before the page loads. */
    apiUrl?: string;
    fontScale?: number;
    configureFakes?: ((fakes: PreviewServices) => void)[];
  }
}

const TAP_SLOP = 10;

/** A phone cancels a press when a drag starts. A browser clicks a control that moved with the pointer. */
function cancelClicksAfterDrags(): void {
  let startY = 0;
  addEventListener('pointerdown', (event) => (startY = event.clientY), { capture: true });
  addEventListener(
    'click',
    (event) => {
      if (event.detail > 0 && Math.abs(event.clientY - startY) > TAP_SLOP) event.stopPropagation();
    },
    { capture: true },
  );
}

async function startPreview(): Promise<void> {
  const apiUrl = window.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API server');
  const services = await createPreviewServices(apiUrl);
  window.fakes = services;
  for (const configure of window.configureFakes ?? []) configure(services);

  cancelClicksAfterDrags();
  if (window.fontScale) emulateFontScale(window.fontScale);
  const { DialogHost } = services.dialogs;
  registerRootComponent(() => (
    <>
      <App services={services} />
      <DialogHost />
    </>
  ));
}

void startPreview();

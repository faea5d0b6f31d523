import { registerRootComponent } from 'expo';

import { App } from '@/root';
import { createPreviewServices, type PreviewServices } from './create-services';

declare global {
  interface Window {
    /** The controls of the fakes, for the browser's console and for end-to-end tests. */
    fakes: PreviewServices;
    /** A test sets these before the page loads. */
    apiUrl?: string;
    configureFakes?: ((fakes: PreviewServices) => void)[];
  }
}

async function startPreview(): Promise<void> {
  const apiUrl = window.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API server');
  const services = await createPreviewServices(apiUrl);
  window.fakes = services;
  for (const configure of window.configureFakes ?? []) configure(services);

  const { DialogHost } = services.dialogs;
  registerRootComponent(() => (
    <>
      <App services={services} />
      <DialogHost />
    </>
  ));
}

void startPreview();

import { useServices } from '@/services/services-context';
import { useShowToast } from './toast';

/** Returns a function that opens a URL, and shows the address if no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const { device } = useServices();
  const showToast = useShowToast();
  return (url) => {
    const address = url.replace(/^mailto:/, '');
    device.openUrl(url).catch(() => showToast(`No app on this phone opens ${address}`, 'error'));
  };
}

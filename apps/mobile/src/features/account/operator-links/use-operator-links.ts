import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';

import { getOperatorLinksEndpoint, type OperatorLinks } from '@fitness/domain/operator';

import { callEndpoint } from '@/data/api/call-endpoint';
import { useIsOnline } from '@/services/device-hooks';
import { useServices } from '@/services/services-context';
import { useOpenUrl } from '@/ui/use-open-url';

/** Returns the links that the operator has configured. It needs no account, so it uses no query. */
export function useOperatorLinks() {
  const { transport } = useServices();
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const [links, setLinks] = useState<OperatorLinks | null>(null);

  useEffect(() => {
    if (!isOnline) return;
    // After a failure the screen works without the links, and the next visit requests them again.
    callEndpoint(transport, getOperatorLinksEndpoint, {}).then(setLinks, () => undefined);
  }, [transport, isOnline]);

  return [
    { label: 'Privacy policy', icon: ShieldCheck, url: links?.privacyPolicyUrl },
    { label: 'Terms of use', icon: FileText, url: links?.termsUrl },
    { label: 'Contact', icon: Mail, url: links?.contactEmail && `mailto:${links.contactEmail}` },
  ].flatMap(({ url, ...link }) => (url ? [{ ...link, onPress: () => openUrl(url) }] : []));
}

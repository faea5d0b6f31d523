import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createQrCodeSvg } from '@fitness/domain/common';
import { formatLinkPath, type Link } from '@fitness/domain/links';

import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/skeleton';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { colors, radii } from '@/ui/tokens';

const CODE_SIZE = 216;

interface LinkSheetProps {
  title: string;
  /** Undefined until it has loaded. */
  link: Link | undefined;
  /** Says what the link does. */
  description: string;
  /** Precedes the URL in the text that is sent. */
  message: string;
  /** Shown while there is no `link`. */
  placeholder?: ReactNode;
  /** The buttons below "Send link". */
  children?: ReactNode;
  onClose: () => void;
}

/** Shows a link as a QR code, and sends it through the system's share sheet. */
export function LinkSheet({
  title,
  link,
  description,
  message,
  placeholder,
  children,
  onClose,
}: LinkSheetProps) {
  const { files, transport } = useServices();
  const showToast = useShowToast();
  const url = link && transport.baseUrl + formatLinkPath(link);

  function sendLink(): void {
    files
      .shareText(`${message} ${url}`)
      .catch(() => showToast('The link could not be shared.', 'error'));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Send link"
            icon={Share2}
            variant="accent"
            isDisabled={!url}
            onPress={sendLink}
          />
          {children}
        </>
      }
    >
      {url ? (
        <Column>
          <View accessible role="img" aria-label="QR code of the link" style={styles.code}>
            <SvgXml xml={createQrCodeSvg(url, 'M')} width={CODE_SIZE} height={CODE_SIZE} />
          </View>
          <Text color={colors.textMuted} isCentered>
            {description}
          </Text>
        </Column>
      ) : (
        (placeholder ?? <Skeleton rowCount={1} rowHeight={CODE_SIZE} />)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
});

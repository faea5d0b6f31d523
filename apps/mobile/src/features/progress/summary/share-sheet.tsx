import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toCalendarDate } from '@fitness/domain/events';
import { getSessionTitle, type Session } from '@fitness/domain/sessions';

import type { PerformanceText } from '@/features/progress/records/describe-performance';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { formatLongDate } from '@/ui/format';
import { TitleHeader } from '@/ui/header';
import { Sheet } from '@/ui/sheet';
import { useShowToast } from '@/ui/toast';
import { colors, spacing } from '@/ui/tokens';
import { HeadlineCard } from './headline-card';
import { NewRecordsCard } from './new-records-card';

const MAX_RECORD_COUNT = 2;

interface ShareSheetProps {
  session: Session;
  lastSession: Session | null;
  records: readonly PerformanceText[];
  onClose: () => void;
}

/** Shows the image before it is shared. It has no route and no note, which are private. */
export function ShareSheet({ session, lastSession, records, onClose }: ShareSheetProps) {
  const { files } = useServices();
  const showToast = useShowToast();
  const imageRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);
  const startDate = new Date(session.startedAt);

  async function shareImage(): Promise<void> {
    setIsSharing(true);
    try {
      await files.shareViewImage(imageRef, `session-${toCalendarDate(startDate)}.png`);
    } catch (error) {
      console.warn('Image sharing failed', error);
      showToast('Could not share the image. Try again.', 'error');
    }
    setIsSharing(false);
  }

  return (
    <Sheet
      title="Share"
      onClose={onClose}
      footer={
        <Button
          label="Share image"
          icon={Share}
          variant="accent"
          isLoading={isSharing}
          onPress={() => void shareImage()}
        />
      }
    >
      {/* Android has no native view to capture unless `collapsable` is false. */}
      <View ref={imageRef} collapsable={false} style={styles.image}>
        <TitleHeader overline={formatLongDate(startDate)} title={getSessionTitle(session)} />
        <HeadlineCard session={session} lastSession={lastSession} />
        {records.length > 0 && <NewRecordsCard records={records.slice(0, MAX_RECORD_COUNT)} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: {
    gap: spacing.md,
    marginHorizontal: -spacing.xl,
    padding: spacing.xl,
    backgroundColor: colors.background,
  },
});

import Ban from 'lucide-react-native/icons/ban';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useState } from 'react';

import type { PublicUser } from '@fitness/domain/friends';

import { ReportSheet } from './report-sheet';
import { useBlockUser } from './use-block-user';

/** Provides Report and Block for the menu of a user's row. The caller renders `reportSheet`. */
export function useUserActions() {
  const [reportedUser, setReportedUser] = useState<PublicUser | null>(null);
  const { confirmBlock } = useBlockUser();

  function listUserActions(user: PublicUser) {
    return [
      { label: 'Report', icon: MessageSquareWarning, onPress: () => setReportedUser(user) },
      { label: 'Block', icon: Ban, isDestructive: true, onPress: () => void confirmBlock(user) },
    ];
  }

  const reportSheet = reportedUser && (
    <ReportSheet
      target={{
        contentType: 'user',
        contentId: reportedUser.id,
        authorId: reportedUser.id,
        authorName: reportedUser.displayName,
      }}
      onClose={() => setReportedUser(null)}
    />
  );
  return { listUserActions, reportSheet };
}

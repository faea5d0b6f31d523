import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';

import type { HistoryPreview } from '@fitness/domain/history-files';

import { ImportProgressScreen } from '@/features/workouts/files/import-progress-screen';
import { HistoryPreviewScreen } from './history-preview-screen';
import { ImportedHistoryScreen } from './imported-history-screen';
import { useHistoryImport } from './use-history-import';

interface HistoryImportFlowProps {
  fileName: string;
  preview: HistoryPreview;
  onChooseFile: () => void;
  /** Set if the same zip also holds workouts. */
  onReviewWorkouts?: () => void;
}

export function HistoryImportFlow(props: HistoryImportFlowProps) {
  const { state, startImport, cancelImport, returnToPreview } = useHistoryImport();
  switch (state.status) {
    case 'previewing':
      return <HistoryPreviewScreen {...props} onImport={startImport} />;
    case 'storing':
      return (
        <ImportProgressScreen
          icon={HardDriveDownload}
          title="Adding your history"
          fileName={props.fileName}
          fraction={state.fraction}
          onCancel={cancelImport}
        />
      );
    case 'stored':
      return (
        <ImportedHistoryScreen
          importId={state.importId}
          sessions={state.sessions}
          onReviewWorkouts={props.onReviewWorkouts}
          onUndone={returnToPreview}
        />
      );
  }
}

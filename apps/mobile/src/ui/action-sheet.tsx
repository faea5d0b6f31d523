import { createContext, type ReactNode, useState } from 'react';

import type { ActionMenu, MenuAction } from '@/services/dialogs';
import { useServices } from '@/services/services-context';
import { useRequiredContext } from '@/utilities/use-required-context';
import type { Icon } from './icon';
import { ListGroup, ListRow } from './list-row';
import { Sheet } from './sheet';

interface ActionSheet extends ActionMenu {
  actions: (MenuAction & { icon: Icon })[];
}

const ActionSheetContext = createContext<((sheet: ActionSheet) => void) | null>(null);

/** Returns a function that offers a few actions. The sheet closes when one is chosen. */
export function useShowActionSheet() {
  return useRequiredContext(ActionSheetContext, 'ActionSheetContext');
}

/** Uses the system's action sheet, or a bottom sheet where there is none, as Material specifies. */
export function ActionSheetProvider({ children }: { children: ReactNode }) {
  const { dialogs } = useServices();
  const [sheet, setSheet] = useState<ActionSheet | null>(null);

  return (
    <ActionSheetContext value={dialogs.showActionSheet ?? setSheet}>
      {children}
      {sheet && (
        <Sheet title={sheet.title} onClose={() => setSheet(null)}>
          <ListGroup isOnSurface>
            {sheet.actions.map(({ label, icon, isDestructive, onPress }) => (
              <ListRow
                key={label}
                title={label}
                icon={icon}
                isDestructive={isDestructive}
                trailing={false}
                onPress={() => {
                  setSheet(null);
                  onPress();
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </ActionSheetContext>
  );
}

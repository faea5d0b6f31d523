import History from 'lucide-react-native/icons/history';
import { useState } from 'react';

import { useAccount } from '@/data/account/account-context';
import { Button } from '@/ui/button';
import { formatCount } from '@/ui/format';
import { ListGroup, ListRow } from '@/ui/list-row';
import { SectionHeader } from '@/ui/section-header';
import { formatDateRange } from './history-text';
import { useUndoImport } from './use-undo-import';

export function EarlierImports() {
  const { store } = useAccount();
  // The query reads every session, so it does not run again for each batch that an undo deletes.
  const [imports, setImports] = useState(store.imports.listImports);
  const undo = useUndoImport();
  if (imports.length === 0) return null;
  return (
    <>
      <SectionHeader title="Earlier imports" />
      <ListGroup>
        {imports.map(({ importId, sessionCount, firstStartedAt, lastStartedAt }) => (
          <ListRow
            key={importId}
            icon={History}
            title={formatCount(sessionCount, 'session')}
            subtitle={formatDateRange(new Date(firstStartedAt), new Date(lastStartedAt))}
            trailing={
              <Button
                label="Undo"
                isCompact
                isDisabled={undo.isPending}
                onPress={() =>
                  undo.mutate(importId, {
                    onSettled: () => setImports(store.imports.listImports()),
                  })
                }
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

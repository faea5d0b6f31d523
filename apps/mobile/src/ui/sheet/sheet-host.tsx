import { createContext, type Dispatch, type ReactNode, type SetStateAction, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPanel, type SheetProps } from './sheet-panel';

interface SheetEntry {
  id: string;
  props: SheetProps;
  /** True from the unmounting of its `Sheet` to the end of the exit animation. */
  isClosing: boolean;
}

function createSheetStack(setEntries: Dispatch<SetStateAction<SheetEntry[]>>) {
  return {
    /** Adds the sheet `id` on top, in place of any that is closing, or updates it in its position. */
    showSheet(id: string, props: SheetProps): void {
      const shownEntry = { id, props, isClosing: false };
      setEntries((entries) =>
        entries.some((entry) => entry.id === id)
          ? entries.map((entry) => (entry.id === id ? shownEntry : entry))
          : [...entries.filter((entry) => !entry.isClosing), shownEntry],
      );
    },
    closeSheet(id: string): void {
      setEntries((entries) =>
        entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
      );
    },
    removeSheet(id: string): void {
      setEntries((entries) => entries.filter((entry) => entry.id !== id));
    },
  };
}

export const SheetStackContext = createContext<ReturnType<typeof createSheetStack> | null>(null);

/** Renders every `Sheet` of `children` above them, and keeps it until it has animated closed. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const [stack] = useState(() => createSheetStack(setEntries));
  const topId = entries.filter((entry) => !entry.isClosing).at(-1)?.id;

  return (
    <SheetStackContext value={stack}>
      <View aria-hidden={topId !== undefined} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {entries.map(({ id, props, isClosing }) => (
        <SheetPanel
          key={id}
          {...props}
          id={id}
          isTop={id === topId}
          isClosing={isClosing}
          onExited={stack.removeSheet}
        />
      ))}
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

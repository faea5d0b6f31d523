import type { Setting } from '@/data/store/settings';

/** The scale that the user last chose in the editor. Null until they have chosen one. */
export const LEVEL_SCALE_SETTING: Setting<number | null> = {
  key: 'editorLevelScale',
  defaultValue: null,
};

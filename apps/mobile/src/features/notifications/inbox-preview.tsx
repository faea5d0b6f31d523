import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { PREVIEW_TILE_SIZE, PreviewRow } from '@/ui/preview-shapes';
import { KIND_APPEARANCES } from './kind-appearance';

const PREVIEW_KINDS = ['invitation', 'overtaken', 'result'] as const;

export function InboxPreview() {
  return (
    <Card>
      {PREVIEW_KINDS.map((kind) => {
        const { icon, color } = KIND_APPEARANCES[kind];
        return (
          <PreviewRow
            key={kind}
            leading={<IconTile icon={icon} color={color} size={PREVIEW_TILE_SIZE} />}
          />
        );
      })}
    </Card>
  );
}

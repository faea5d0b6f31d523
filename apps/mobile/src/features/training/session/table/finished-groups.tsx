import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ComponentProps, Fragment, useState } from 'react';

import type { SetGroup } from '@/features/training/session/set-groups';
import { formatCount } from '@/ui/format';
import { colors } from '@/ui/tokens';
import { GroupCard } from './group-card';
import { GroupSummary } from './group-summary';

interface FinishedGroupsProps extends Omit<ComponentProps<typeof GroupCard>, 'group'> {
  groups: SetGroup[];
  initialExpandedId?: number;
}

/** The exercises that are done, latest first. A tap shows the sets of one, to correct them. */
export function FinishedGroups({ groups, initialExpandedId, ...cardProps }: FinishedGroupsProps) {
  const [expandedId, setExpandedId] = useState(initialExpandedId);
  return [...groups].reverse().map((group) => {
    const isExpanded = group.id === expandedId;
    const hasRecord = group.sets.some((set) => cardProps.recordSetIds.has(set.id));
    return (
      <Fragment key={group.id}>
        <GroupSummary
          group={group}
          overline={`${hasRecord ? 'Record' : 'Done'} · ${formatCount(group.sets.length, 'set')}`}
          color={hasRecord ? colors.record : colors.textMuted}
          icon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setExpandedId(isExpanded ? undefined : group.id)}
        />
        {isExpanded && <GroupCard {...cardProps} group={group} />}
      </Fragment>
    );
  });
}

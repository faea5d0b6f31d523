import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import { computeActiveMs, type OutdoorActivity } from '@fitness/domain/routes';

import { useProfile, useSetting } from '@/data/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatClock } from '@/ui/format';
import { IconTile } from '@/ui/icon-tile';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useActivityClock, usePolledTime } from './activity-clock-hooks';
import { useActivityActions, useLiveRoute } from './activity-hooks';
import { ACTIVITY_SETTING } from './activity-storage';
import { formatDistanceValue, SPORT_TEXTS } from './route-format';

function ActivityCard({ activity }: { activity: OutdoorActivity }) {
  const { distanceUnit } = useProfile();
  const { distanceM } = useLiveRoute(activity);
  const { resume, finish } = useActivityActions();
  const nowMs = usePolledTime(useActivityClock(activity).getTimestampMs, 1000);
  const activeMs = computeActiveMs(activity, nowMs);
  const { title, noun } = SPORT_TEXTS[activity.sport];
  const { icon, color } = SPORT_APPEARANCES[activity.sport];

  function resumeRecording() {
    resume();
    router.navigate('/outdoor');
  }

  function finishRecording() {
    if (finish(activity)) router.push(`/summary/${activity.sessionId}`);
  }

  return (
    <Card>
      <Row>
        <IconTile icon={icon} color={color} size={60} />
        <Column gap={0} isFlexible>
          <Text variant="label" color={color}>
            {title} {activity.isPaused ? 'paused' : 'in progress'}
          </Text>
          <Text variant="numberSmall">
            {formatDistanceValue(distanceM, distanceUnit)} {distanceUnit} ·{' '}
            {formatClock(activeMs / 1000)}
          </Text>
        </Column>
      </Row>
      <Row gap={10}>
        <Button
          label="Resume"
          accessibilityLabel={`Resume ${noun}`}
          icon={Play}
          variant="light"
          isCompact
          isFlexible
          onPress={resumeRecording}
        />
        <Button
          label="Finish"
          accessibilityLabel={`Finish ${noun}`}
          isCompact
          isFlexible
          onPress={finishRecording}
        />
      </Row>
    </Card>
  );
}

/** Offers the run or ride in progress, or the one that a killed process left behind. */
export function ResumeOutdoorCard() {
  const [activity] = useSetting(ACTIVITY_SETTING);
  return activity && <ActivityCard activity={activity} />;
}

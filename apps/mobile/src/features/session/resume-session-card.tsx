import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import { getSessionView, listStepProgress } from '@fitness/domain/session-engine';
import { computeRepCount } from '@fitness/domain/sessions';

import { useLocalQuery } from '../../data/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { formatClock, formatCount } from '../../ui/format';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast';
import { colors } from '../../ui/tokens';
import { ExerciseTile } from '../exercises';
import { replaySessionLog, SESSION_LOG_TOPIC } from './session-log';
import { describePosition, getPlanTitle, SAVE_FAILURE_MESSAGE } from './session-text';
import { useFinishSession } from './use-finish-session';

/** Offers Resume and Finish for a session that was interrupted. Without one it renders nothing. */
export function ResumeSessionCard() {
  const state = useLocalQuery([SESSION_LOG_TOPIC], replaySessionLog);
  const finishSession = useFinishSession();
  const showToast = useShowToast();
  if (state === null || state.startedAtMs === null) return null;

  const view = getSessionView(state);
  const details = [
    describePosition(state.plan, view.stepIndex),
    formatCount(computeRepCount(listStepProgress(state)), 'rep'),
    formatClock(view.activeSec),
  ];

  const handleFinish = () => {
    try {
      finishSession(state);
      router.push(`/summary/${state.plan.sessionId}`);
    } catch (error) {
      console.warn('Session save failed', error);
      showToast(SAVE_FAILURE_MESSAGE, 'error');
    }
  };

  return (
    <Card>
      <Row>
        <ExerciseTile exercise={view.step} size={60} color={colors.warning} />
        <Column gap={2} isFlexible>
          <Text variant="label" color={colors.warning}>
            Session in progress
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {getPlanTitle(state.plan)}
          </Text>
          <Text variant="caption">{details.join(' · ')}</Text>
        </Column>
      </Row>
      <Row gap={10}>
        <Button
          label="Resume"
          icon={Play}
          variant="light"
          isCompact
          isFlexible
          onPress={() => router.navigate('/session')}
        />
        <Button label="Finish" isCompact isFlexible onPress={handleFinish} />
      </Row>
    </Card>
  );
}

import { memo } from 'react';
import { MASTERY_LABELS, MASTERY_TONES } from '../../constants/labels';
import { formatDueDay } from '../../domain/calendar';
import { getMastery } from '../../domain/mastery';
import { getAccuracy } from '../../domain/scheduling';
import { useNavigation } from '../../hooks/useScreenContext';
import Badge from '../common/Badge';
import Touchable from '../common/Touchable';
import AccuracyRow from './AccuracyRow';

const GroundRow = ({ ground, groundStat, today }) => {
  const navigation = useNavigation();
  const mastery = getMastery(groundStat);
  return (
    <Touchable onPress={() => navigation.navigate('GroundDetail', { groundId: ground.id })}>
      <AccuracyRow
        title={ground.name}
        accuracy={getAccuracy(groundStat)}
        attemptCount={groundStat.attempts}
        note={groundStat.dueDay !== null && `review ${formatDueDay(groundStat.dueDay, today)}`}
        badge={
          <Badge icon={mastery} tone={MASTERY_TONES[mastery]} title={MASTERY_LABELS[mastery]} />
        }
      />
    </Touchable>
  );
};

export default memo(GroundRow);

import { useEffect } from 'react';
import { MASTERY_LABELS } from '../../constants/labels';
import { getGroundName } from '../../domain/bank';
import { useActions, useAppStore, useBank } from '../../hooks/useAppStore';
import { useDocketStatus } from '../../hooks/useDocketStatus';
import { formatCount } from '../../utils/format';
import Celebration from './Celebration';

/** What the round of `roundId` has just earned. It is shown once, and not from History. */
const RoundCelebrations = ({ roundId }) => {
  const bank = useBank();
  const { streak } = useDocketStatus();
  const celebration = useAppStore((state) => state.celebration);
  const { clearCelebration } = useActions();
  useEffect(() => clearCelebration, [clearCelebration]);
  if (celebration?.roundId !== roundId) return null;
  return (
    <>
      {celebration.isDocketComplete && (
        <Celebration
          icon="streak"
          title="Docket cleared"
          text={`Your streak is ${formatCount(streak, 'day')}.`}
        />
      )}
      {celebration.promotions.map(({ groundId, mastery }) => (
        <Celebration
          key={groundId}
          icon={mastery}
          title={getGroundName(bank, groundId)}
          text={`New level: ${MASTERY_LABELS[mastery]}`}
        />
      ))}
    </>
  );
};

export default RoundCelebrations;

import { MODES } from '../constants/modes';
import { formatTime } from '../domain/calendar';
import { getScore, isOpen } from '../domain/round';
import { joinDetails } from '../utils/format';
import { useAppStore, useBank } from './useAppStore';

export const useRoundLabels = (round) => {
  const bank = useBank();
  const timeZone = useAppStore((state) => state.timeZone);
  const { correctCount, callCount } = getScore(round);
  return {
    title: joinDetails(MODES[round.mode].title, bank.hearingsById.get(round.hearingId)?.title),
    detail: joinDetails(
      formatTime(round.startedAtMs, timeZone, 'MMM d, yyyy, h:mm a'),
      round.status === 'abandoned' && 'Ended early',
    ),
    // An open round's score could reveal a ruling that is still withheld.
    scoreText: isOpen(round) ? 'In progress' : `${correctCount} of ${callCount}`,
  };
};

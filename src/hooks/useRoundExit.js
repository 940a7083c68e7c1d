import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { hasAttempts, isOpen } from '../domain/round';
import { useActions } from './useAppStore';

/** Returns `leaveRound(shouldEndRound)`. Also handles the round's end and the system's Back. */
export const useRoundExit = (round, player) => {
  const navigation = useNavigation();
  const { closePlayer, pauseRound, showDialog, showToast } = useActions();
  const summaryRoundIdRef = useRef(null);
  const isClosed = player === null;
  const isFinished = player?.phase === 'finished';

  const leaveRound = (shouldEndRound) => {
    if ((shouldEndRound || !isOpen(round)) && hasAttempts(round))
      summaryRoundIdRef.current = round.id;
    if (round.isListenOnly) showToast('Listen only is over. No attempts were recorded.');
    closePlayer(shouldEndRound);
  };

  usePreventRemove(!isClosed, async () => {
    pauseRound();
    const isConfirmed = await showDialog({
      title: 'Leave this round?',
      message: round.isListenOnly
        ? 'Listen only records no attempts.'
        : 'Your answers are kept, and you can resume from Train.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
    });
    if (isConfirmed) leaveRound(false);
  });

  const finishRound = useEffectEvent(() => leaveRound(true));
  useEffect(() => {
    if (isFinished) finishRound();
  }, [isFinished]);

  // Navigates only after the render that lifts usePreventRemove.
  useEffect(() => {
    if (!isClosed) return;
    if (summaryRoundIdRef.current)
      navigation.replace('RoundSummary', { roundId: summaryRoundIdRef.current });
    else navigation.goBack();
  }, [isClosed, navigation]);

  return leaveRound;
};

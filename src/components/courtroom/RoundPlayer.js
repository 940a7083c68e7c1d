import { useEffect, useState } from 'react';
import { getRules, listRuledIndexes } from '../../domain/round';
import { getVisibleLines } from '../../domain/transcript';
import { useActions, useBank } from '../../hooks/useAppStore';
import { useNarration } from '../../hooks/useNarration';
import { useRoundShortcuts } from '../../hooks/useRoundShortcuts';
import { useIsFocused } from '../../hooks/useScreenContext';
import Screen from '../common/Screen';
import CallButtons from './CallButtons';
import CurrentRuling from './CurrentRuling';
import NamingSheet from './NamingSheet';
import PausePanel from './PausePanel';
import Proceedings from './Proceedings';

/** Plays a round of any mode, according to the mode's rules and the player's phase. */
const RoundPlayer = ({ round, player, onLeave }) => {
  const bank = useBank();
  const { device, pauseRound } = useActions();
  const [reviewPosition, setReviewPosition] = useState(null);
  const isFocused = useIsFocused();
  const { phase, itemIndex, isPaused } = player;
  const rules = getRules(round);
  const lines = getVisibleLines(bank, round, player);
  const pauseAction = { icon: 'pause', label: 'Pause', onPress: pauseRound };
  if (!isPaused && reviewPosition !== null) setReviewPosition(null);

  useNarration(round, player);
  useRoundShortcuts(rules, player);
  useEffect(() => (isPaused ? undefined : device.keepScreenAwake()), [device, isPaused]);
  useEffect(() => {
    if (phase === 'ruling') device.playHaptic();
  }, [device, phase]);
  // A browser's Forward button can cover the Courtroom at any moment.
  useEffect(() => {
    if (!isFocused && phase !== 'ruling') pauseRound();
  }, [isFocused, phase, pauseRound]);

  const earlierRulingCount = listRuledIndexes(round).filter(
    (index) => phase !== 'ruling' || index !== itemIndex,
  ).length;
  const reviewEarlierRuling = () => {
    pauseRound();
    if (earlierRulingCount > 0) setReviewPosition(earlierRulingCount - 1);
  };

  return (
    <Screen
      title={
        rules.timing === 'live'
          ? rules.title
          : `${rules.title} · ${itemIndex + 1} of ${round.itemIds.length}`
      }
      onBack={reviewEarlierRuling}
      action={!isPaused && pauseAction}
      isScrollable={isPaused}
      footer={!isPaused && <CallButtons rules={rules} player={player} />}
    >
      {isPaused ? (
        <PausePanel
          round={round}
          reviewPosition={reviewPosition}
          onReview={setReviewPosition}
          onLeave={onLeave}
        />
      ) : (
        <>
          <Proceedings round={round} player={player} lines={lines} />
          {phase === 'naming' && (
            <NamingSheet
              rules={rules}
              scenarioId={round.itemIds[itemIndex]}
              lines={lines}
              pauseAction={pauseAction}
            />
          )}
          {phase === 'ruling' && (
            <CurrentRuling
              round={round}
              line={lines.at(-1)}
              pauseAction={pauseAction}
              onBack={earlierRulingCount > 0 ? reviewEarlierRuling : null}
            />
          )}
        </>
      )}
    </Screen>
  );
};

export default RoundPlayer;

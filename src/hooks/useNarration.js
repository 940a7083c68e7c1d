import { useEffect, useEffectEvent } from 'react';
import { getNarrationStep } from '../domain/narration';
import { useActions, useAppStore, useBank } from './useAppStore';
import { useIsFocused } from './useScreenContext';

/** Drives the line reveal: speaks the current step if voice is on, waits, then moves the player on. */
export const useNarration = (round, player) => {
  const bank = useBank();
  const settings = useAppStore((state) => state.settings);
  const narrationStatus = useAppStore((state) => state.narrationStatus);
  const hasScreenReader = useAppStore((state) => state.hasScreenReader);
  const isFocused = useIsFocused();
  const { finishLine, dismissRuling, speakLine, fallBackToText } = useActions();

  const presentStep = useEffectEvent(() => {
    const step = getNarrationStep(bank, round, player, { ...settings, hasScreenReader });
    if (!step) return undefined;
    const advancePlayer = step.event === 'next' ? dismissRuling : finishLine;
    let timer;
    const scheduleAdvance = (delayMs) => {
      if (delayMs === 0) advancePlayer();
      else if (delayMs !== null) timer = setTimeout(advancePlayer, delayMs);
    };
    const cancelSpeech =
      narrationStatus === 'on'
        ? speakLine(step.speaker, step.text, {
            onDone: () => scheduleAdvance(step.spokenDelayMs),
            onError: fallBackToText,
          })
        : scheduleAdvance(step.textDelayMs);
    return () => {
      clearTimeout(timer);
      cancelSpeech?.();
    };
  });

  useEffect(
    () => (isFocused && narrationStatus !== 'starting' ? presentStep() : undefined),
    [player, narrationStatus, hasScreenReader, isFocused],
  );
};

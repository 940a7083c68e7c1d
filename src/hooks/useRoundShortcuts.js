import { useActions, useAppStore } from './useAppStore';
import { useKeyboardShortcuts } from './useKeyboardShortcuts';
import { useIsFocused } from './useScreenContext';

/** The player's state machine ignores a key that its current phase does not accept. */
export const useRoundShortcuts = ({ input }, { phase, isPaused }) => {
  const actions = useActions();
  const hasDialog = useAppStore((state) => state.dialog !== null);
  useKeyboardShortcuts(
    {
      o: input !== 'none' && actions.raiseObjection,
      n: (input === 'picker' || input === 'text') && actions.withholdObjection,
      p: isPaused ? actions.resumeRound : actions.pauseRound,
      arrowright: phase === 'ruling' ? actions.dismissRuling : actions.finishLine,
    },
    useIsFocused() && !hasDialog,
  );
};

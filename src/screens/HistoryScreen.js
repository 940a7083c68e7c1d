import { useMemo } from 'react';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import RoundList from '../components/history/RoundList';
import { hasAttempts, isOpen } from '../domain/round';
import { useActions, useFocusedStore } from '../hooks/useAppStore';
import { useRoundLauncher } from '../hooks/useRoundLauncher';

const HistoryScreen = ({ navigation }) => {
  const rounds = useFocusedStore((state) => state.rounds);
  const { showDialog, deleteRound, startOpenRound } = useActions();
  const launchRound = useRoundLauncher();
  const listedRounds = useMemo(() => rounds.filter(hasAttempts).reverse(), [rounds]);

  const openRound = (round) =>
    isOpen(round)
      ? launchRound(startOpenRound())
      : navigation.navigate('RoundSummary', { roundId: round.id });

  const confirmDeletion = async (round) => {
    const isConfirmed = await showDialog({
      title: 'Delete this round?',
      message: 'Its answers are removed and your statistics are recomputed. Your streak is kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteRound(round.id);
  };

  return (
    <Screen title="History" isScrollable={listedRounds.length === 0}>
      {listedRounds.length > 0 ? (
        <RoundList rounds={listedRounds} onOpen={openRound} onDelete={confirmDeletion} />
      ) : (
        <EmptyState
          icon="history"
          title="No rounds yet"
          hint="Each round you play is kept here, with its rulings."
        >
          <Button title="Go to Train" onPress={() => navigation.navigate('Train')} />
        </EmptyState>
      )}
    </Screen>
  );
};

export default HistoryScreen;

import { useState } from 'react';
import ButtonPair from '../components/common/ButtonPair';
import EmptyState from '../components/common/EmptyState';
import ListCard from '../components/common/ListCard';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import RulingSheet from '../components/ruling/RulingSheet';
import AttemptRow from '../components/summary/AttemptRow';
import HearingDebrief from '../components/summary/HearingDebrief';
import RoundCelebrations from '../components/summary/RoundCelebrations';
import ScoreCard from '../components/summary/ScoreCard';
import { listMissedScenarios } from '../domain/roundBuilder';
import { isPlayable } from '../domain/transcript';
import { useActions, useAppStore, useBank } from '../hooks/useAppStore';
import { useRoundLauncher } from '../hooks/useRoundLauncher';
import { formatSeconds } from '../utils/format';

const RoundSummaryScreen = ({ navigation, route }) => {
  const bank = useBank();
  const round = useAppStore((state) =>
    state.rounds.findLast(({ id }) => id === route.params.roundId),
  );
  const { startRetry } = useActions();
  const launchRound = useRoundLauncher('replace');
  const [ruling, setRuling] = useState(null);
  const screenProps = { title: 'Round Summary', onBack: navigation.goBack };

  // A browser's Forward button can return here after the round was deleted.
  if (!round) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="history"
          title="This round was deleted"
          hint="Your other rounds are in History."
        />
      </Screen>
    );
  }

  const hasMisses = listMissedScenarios(bank, round).length > 0;
  return (
    <Screen
      {...screenProps}
      footer={
        <ButtonPair
          secondary={
            hasMisses && {
              title: 'Retry misses',

              onPress: () => launchRound(startRetry(round)),
            }
          }
          primary={{ title: 'Done', onPress: navigation.goBack }}
        />
      }
    >
      <RoundCelebrations roundId={round.id} />
      <ScoreCard round={round} />
      {round.mode === 'hearing' && isPlayable(bank, round) ? (
        <HearingDebrief round={round} onOpenRuling={setRuling} />
      ) : (
        <Section title="Rulings">
          <ListCard>
            {round.attempts.map((attempt, itemIndex) => (
              <AttemptRow
                key={itemIndex}
                attempt={attempt}
                prefix={`${itemIndex + 1}. `}
                value={attempt.responseMs !== null && formatSeconds(attempt.responseMs)}
                onPress={() => setRuling({ itemIndex })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {ruling && <RulingSheet round={round} {...ruling} onClose={() => setRuling(null)} />}
    </Screen>
  );
};

export default RoundSummaryScreen;

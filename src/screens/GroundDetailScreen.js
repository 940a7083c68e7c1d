import { useMemo } from 'react';
import GroundCard from '../components/bench/GroundCard';
import Button from '../components/common/Button';
import Callout from '../components/common/Callout';
import DeferredContent from '../components/common/DeferredContent';
import ListCard from '../components/common/ListCard';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import AccuracyRow from '../components/progress/AccuracyRow';
import MasteryCard from '../components/progress/MasteryCard';
import RecentAttempts from '../components/progress/RecentAttempts';
import { getGroundName } from '../domain/bank';
import { getGroundStat } from '../domain/scheduling';
import { getGroundBreakdown } from '../domain/statistics';
import { useActions, useBank, useFocusedStore } from '../hooks/useAppStore';
import { useRoundLauncher } from '../hooks/useRoundLauncher';
import { useRuledHistory } from '../hooks/useRuledHistory';
import { formatCount } from '../utils/format';

const GroundDetailScreen = ({ navigation, route }) => {
  const { groundId } = route.params;
  const bank = useBank();
  const today = useFocusedStore((state) => state.today);
  const { attempts, groundStats } = useRuledHistory();
  const groundStat = getGroundStat(groundStats, groundId);
  const { startDrill } = useActions();
  const launchRound = useRoundLauncher();
  const ground = bank.groundsById.get(groundId);
  const { conceptFigures, topConfusion, recentAttempts } = useMemo(
    () => getGroundBreakdown(bank, attempts, groundId),
    [bank, attempts, groundId],
  );
  return (
    <Screen
      title={ground.name}
      onBack={navigation.goBack}
      footer={
        <Button
          title="Drill this ground"
          icon="play"
          onPress={() => launchRound(startDrill(bank.scenariosByGround.get(groundId)))}
        />
      }
    >
      <MasteryCard groundStat={groundStat} today={today} />
      {topConfusion && (
        <Callout tone="error" title="Most often named instead">
          {`${getGroundName(bank, topConfusion.groundId)}, ${formatCount(topConfusion.count, 'time')}.`}
        </Callout>
      )}
      <GroundCard ground={ground} />
      <DeferredContent>
        {conceptFigures.length > 0 && (
          <Section title="By concept, weakest first">
            <ListCard>
              {conceptFigures.map(({ concept, ...figures }) => (
                <AccuracyRow key={concept.id} title={concept.name} {...figures} />
              ))}
            </ListCard>
          </Section>
        )}
        {recentAttempts.length > 0 && <RecentAttempts attempts={recentAttempts} />}
      </DeferredContent>
    </Screen>
  );
};

export default GroundDetailScreen;

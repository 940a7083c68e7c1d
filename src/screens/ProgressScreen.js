import { useMemo } from 'react';
import { View } from 'react-native';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import GroundSections from '../components/common/GroundSections';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import StatTile from '../components/common/StatTile';
import GroundRow from '../components/progress/GroundRow';
import TrendChart from '../components/progress/TrendChart';
import { getGroundStat } from '../domain/scheduling';
import { getDailyTrend, getObjectorFigures } from '../domain/statistics';
import { useActions, useBank, useFocusedStore } from '../hooks/useAppStore';
import { useBenchNavigation } from '../hooks/useBenchNavigation';
import { useRoundLauncher } from '../hooks/useRoundLauncher';
import { useRuledHistory } from '../hooks/useRuledHistory';
import { useTrendAttempts } from '../hooks/useTrendAttempts';
import { commonStyles } from '../styles/commonStyles';
import { formatPercent, formatSeconds } from '../utils/format';

const RecentFigures = ({ today }) => {
  const bank = useBank();
  const attempts = useTrendAttempts();
  const figures = useMemo(() => getObjectorFigures(bank, attempts), [bank, attempts]);
  const trend = useMemo(() => getDailyTrend(attempts, today), [attempts, today]);
  return (
    <Section title="Last 30 days">
      <View style={commonStyles.wrapRow}>
        <StatTile value={formatPercent(figures.caughtRatio)} caption="valid objections caught" />
        <StatTile
          value={formatPercent(figures.withheldRatio)}
          caption="clean items rightly withheld"
        />
        <StatTile
          value={formatSeconds(figures.medianResponseMs)}
          caption="median Trial time to rise"
        />
      </View>
      <TrendChart trend={trend} />
    </Section>
  );
};

const ProgressScreen = () => {
  const bank = useBank();
  const today = useFocusedStore((state) => state.today);
  const { groundStats } = useRuledHistory();
  const { startDrill } = useActions();
  const { benchCardAction } = useBenchNavigation();
  const launchRound = useRoundLauncher();
  return (
    <Screen title="Progress" action={benchCardAction}>
      {groundStats.size > 0 ? (
        <RecentFigures today={today} />
      ) : (
        <EmptyState
          icon="progress"
          title="No attempts yet — start a Practice round."
          hint="Accuracy, mastery and review dates will appear here."
        >
          <Button
            title="Start Practice"
            icon="play"
            onPress={() => launchRound(startDrill(bank.scenarios))}
          />
        </EmptyState>
      )}
      <GroundSections
        renderRow={(ground) => (
          <GroundRow
            key={ground.id}
            ground={ground}
            groundStat={getGroundStat(groundStats, ground.id)}
            today={today}
          />
        )}
      />
    </Screen>
  );
};

export default ProgressScreen;

import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Callout from '../components/common/Callout';
import ListCard from '../components/common/ListCard';
import ProgressBar from '../components/common/ProgressBar';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import DocketRow from '../components/docket/DocketRow';
import StreakCard from '../components/docket/StreakCard';
import RulingSheet from '../components/ruling/RulingSheet';
import { DOCKET_SIZE } from '../constants/modes';
import { findDocket, findDocketRound } from '../domain/docket';
import { useActions, useFocusedStore } from '../hooks/useAppStore';
import { useDocketStatus } from '../hooks/useDocketStatus';
import { useRoundLauncher } from '../hooks/useRoundLauncher';
import { commonStyles } from '../styles/commonStyles';

const CompletionNotice = () => {
  const minutes = useFocusedStore((state) => state.minutesUntilMidnight);
  return (
    <Callout tone="success" title="Docket complete">
      {`The next docket opens at midnight, in ${Math.floor(minutes / 60)} h ${minutes % 60} min.`}
    </Callout>
  );
};

const DocketScreen = () => {
  const today = useFocusedStore((state) => state.today);
  const docketState = useFocusedStore((state) => state.docketState);
  const rounds = useFocusedStore((state) => state.rounds);
  const { completedCount, streak } = useDocketStatus();
  const { startDocket } = useActions();
  const launchRound = useRoundLauncher();
  const [ruling, setRuling] = useState(null);
  const round = findDocketRound(docketState, rounds, today);
  const isComplete = completedCount === DOCKET_SIZE;
  const isRoundDeleted = isComplete && !round;
  return (
    <Screen
      title="Daily Docket"
      footer={
        !isComplete && (
          <Button
            title={completedCount > 0 ? 'Continue docket' : 'Start docket'}
            onPress={() => launchRound(startDocket())}
          />
        )
      }
    >
      <StreakCard
        streak={streak}
        today={today}
        completedDays={docketState.completedDays}
        isTodayStarted={completedCount > 0}
      />
      {isComplete && <CompletionNotice />}
      <View style={commonStyles.splitRow}>
        <Section title="Today's items" />
        <AppText
          variant="small"
          color="textMuted"
        >{`${completedCount} of ${DOCKET_SIZE} heard`}</AppText>
      </View>
      <ProgressBar ratio={completedCount / DOCKET_SIZE} />
      {!isRoundDeleted && (
        <ListCard>
          {findDocket(docketState, today)?.scenarioIds.map((scenarioId, itemIndex) => (
            <DocketRow
              key={scenarioId}
              scenarioId={scenarioId}
              itemIndex={itemIndex}
              attempt={round?.attempts[itemIndex]}
              onPress={() => setRuling({ round, itemIndex })}
            />
          ))}
        </ListCard>
      )}
      <AppText variant="caption" color="textMuted">
        Seven a day, from the grounds that are due or weakest.
      </AppText>
      {ruling && <RulingSheet {...ruling} onClose={() => setRuling(null)} />}
    </Screen>
  );
};

export default DocketScreen;

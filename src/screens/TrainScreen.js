import { useMemo, useState } from 'react';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import DailySummary from '../components/train/DailySummary';
import ModeGrid from '../components/train/ModeGrid';
import ResumeCard from '../components/train/ResumeCard';
import RoundOptions from '../components/train/RoundOptions';
import { APP_NAME } from '../constants/notices';
import { getPool } from '../domain/roundBuilder';
import { useActions, useAppStore, useBank } from '../hooks/useAppStore';
import { useBenchNavigation } from '../hooks/useBenchNavigation';
import { useRoundLauncher } from '../hooks/useRoundLauncher';
import { useNavigation } from '../hooks/useScreenContext';
import { commonStyles } from '../styles/commonStyles';

const StartButton = ({ setup }) => {
  const bank = useBank();
  const { startSetupRound } = useActions();
  const launchRound = useRoundLauncher();
  const [wasPressed, setWasPressed] = useState(false);
  const startRound = () => {
    setWasPressed(true);
    launchRound(startSetupRound());
  };
  const isPoolEmpty = useMemo(
    () => bank !== null && getPool(bank, setup).length === 0,
    [bank, setup],
  );
  return (
    <>
      {isPoolEmpty && (
        <AppText role="alert" variant="small" color="error" style={commonStyles.centeredText}>
          No items match. Change the mode or the filters.
        </AppText>
      )}
      <Button
        title={wasPressed && !bank ? 'Loading…' : 'Start'}
        icon="play"
        isDisabled={isPoolEmpty}
        onPress={startRound}
      />
    </>
  );
};

const TrainScreen = () => {
  const navigation = useNavigation();
  const setup = useAppStore((state) => state.setup);
  const { updateSetup } = useActions();
  const { benchCardAction } = useBenchNavigation();
  return (
    <Screen
      title={APP_NAME}
      action={benchCardAction}
      footer={
        setup.mode === 'hearing' ? (
          <Button
            title="Choose a hearing"
            icon="hearing"
            onPress={() => navigation.navigate('Hearings')}
          />
        ) : (
          <StartButton setup={setup} />
        )
      }
    >
      <ResumeCard />
      <DailySummary />
      <Section title="Mode">
        <ModeGrid selectedMode={setup.mode} onSelect={(mode) => updateSetup({ mode })} />
      </Section>
      <RoundOptions setup={setup} />
    </Screen>
  );
};

export default TrainScreen;

import { useState } from 'react';
import Icon from '../components/common/Icon';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import ResetDialog from '../components/settings/ResetDialog';
import StepperRow from '../components/settings/StepperRow';
import VoiceSection from '../components/settings/VoiceSection';
import { TRIAL_WINDOW_MS } from '../constants/modes';
import { REVEAL_MS_RANGE } from '../constants/settings';
import { useActions, useAppStore } from '../hooks/useAppStore';
import { useIsFocused } from '../hooks/useScreenContext';
import { formatSeconds } from '../utils/format';

const SettingsScreen = ({ navigation }) => {
  const revealMs = useAppStore((state) => state.settings.revealMs);
  const { updateSettings, exportProgress, importProgress, resetProgress } = useActions();
  const [isResetOpen, setIsResetOpen] = useState(false);
  if (!useIsFocused() && isResetOpen) setIsResetOpen(false);
  const confirmReset = () => {
    setIsResetOpen(false);
    resetProgress();
  };
  return (
    <Screen title="Settings">
      <VoiceSection />
      <Section title="Courtroom">
        <ListCard>
          <StepperRow
            title="Reveal speed"
            detail="Time between lines"
            value={revealMs}
            range={REVEAL_MS_RANGE}
            formatValue={formatSeconds}
            onChange={(value) => updateSettings({ revealMs: value })}
          />
          <ListRow title="Trial seconds" value={`${TRIAL_WINDOW_MS / 1000}, fixed`} />
        </ListCard>
      </Section>
      <Section title="Your progress">
        <ListCard>
          <ListRow
            leading={<Icon name="export" color="primary" />}
            title="Export progress"
            detail="Save a backup file"
            onPress={exportProgress}
          />
          <ListRow
            leading={<Icon name="import" color="primary" />}
            title="Import progress"
            detail="Restore from a backup file"
            onPress={importProgress}
          />
          <ListRow
            leading={<Icon name="delete" color="error" />}
            title="Reset all progress"
            detail="Erase your rounds, streak and settings"
            onPress={() => setIsResetOpen(true)}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          leading={<Icon name="info" color="primary" />}
          title="About"
          detail="Disclaimer, privacy, version and licenses"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      {isResetOpen && (
        <ResetDialog onConfirm={confirmReset} onCancel={() => setIsResetOpen(false)} />
      )}
    </Screen>
  );
};

export default SettingsScreen;

import AppText from '../components/common/AppText';
import ChipRadioGroup from '../components/common/ChipRadioGroup';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import { TOPIC_LABELS } from '../constants/labels';
import { HEARING_PACES } from '../constants/settings';
import { getBestScores } from '../domain/hearing';
import { useActions, useAppStore, useBank, useFocusedStore } from '../hooks/useAppStore';
import { useRoundLauncher } from '../hooks/useRoundLauncher';
import { groupBy } from '../utils/collections';
import { formatPercent } from '../utils/format';

const HearingsScreen = ({ navigation }) => {
  const { hearings } = useBank();
  const hearingPace = useAppStore((state) => state.settings.hearingPace);
  const bestScores = getBestScores(useFocusedStore((state) => state.rounds));
  const { updateSettings, startHearing } = useActions();
  const launchRound = useRoundLauncher();
  return (
    <Screen title="Live hearings" onBack={navigation.goBack}>
      <AppText variant="small">
        Testimony runs on by itself, and you may object to the highlighted line at any time. A
        missed objection passes in silence. A needless one counts against you.
      </AppText>
      <Section title="Pace">
        <ChipRadioGroup
          label="Pace"
          values={Object.keys(HEARING_PACES)}
          selectedValue={hearingPace}
          getTitle={(pace) => HEARING_PACES[pace].label}
          onSelect={(pace) => updateSettings({ hearingPace: pace })}
        />
      </Section>
      {[...groupBy(hearings, (hearing) => hearing.topic)].map(([topic, topicHearings]) => (
        <Section key={topic} title={TOPIC_LABELS[topic]}>
          <ListCard>
            {topicHearings.map((hearing) => (
              <ListRow
                key={hearing.id}
                title={hearing.title}
                detail={hearing.summary}
                value={
                  bestScores.has(hearing.id) && `Best ${formatPercent(bestScores.get(hearing.id))}`
                }
                onPress={() => launchRound(startHearing(hearing))}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
};

export default HearingsScreen;

import { View } from 'react-native';
import { TOPIC_LABELS } from '../../constants/labels';
import { ROUND_LENGTHS } from '../../constants/modes';
import { getPairCount } from '../../domain/roundBuilder';
import { useActions, useAppStore, useBank } from '../../hooks/useAppStore';
import { commonStyles } from '../../styles/commonStyles';
import { toggleMember } from '../../utils/collections';
import Chip from '../common/Chip';
import ChipRadioGroup from '../common/ChipRadioGroup';
import GroundChips from '../common/GroundChips';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import LoadingIndicator from '../common/LoadingIndicator';
import SwitchRow from '../common/SwitchRow';
import VoiceSwitch from '../settings/VoiceSwitch';
import FilterRow from './FilterRow';

const LISTEN_ONLY_NOTE =
  'Hands-free: call it aloud in eight seconds, then hear the ruling. No attempts are recorded.';

const RoundOptions = ({ setup: { mode, topics, groundIds, roundLength, isListenOnly } }) => {
  const bank = useBank();
  const isVoiceOn = useAppStore((state) => state.settings.voiceOn);
  const { updateSetup } = useActions();
  const lengthTitle = mode === 'pairs' ? 'Pairs' : 'Items';
  if (mode === 'hearing')
    return (
      <ListCard>
        <VoiceSwitch />
      </ListCard>
    );
  return (
    <ListCard>
      <FilterRow
        title="Topics"
        allLabel="All 5"
        selectedNames={topics.map((topic) => TOPIC_LABELS[topic])}
        onClear={() => updateSetup({ topics: [] })}
      >
        <View style={commonStyles.wrapRow}>
          {Object.entries(TOPIC_LABELS).map(([topic, title]) => (
            <Chip
              key={topic}
              role="checkbox"
              title={title}
              isChecked={topics.includes(topic)}
              onPress={() => updateSetup({ topics: toggleMember(topics, topic) })}
            />
          ))}
        </View>
      </FilterRow>
      <FilterRow
        title="Grounds"
        allLabel="All 28"
        selectedNames={groundIds.map((id) => bank.groundsById.get(id).shortName)}
        onClear={() => updateSetup({ groundIds: [] })}
      >
        {!bank && <LoadingIndicator />}
        <GroundChips
          grounds={bank?.grounds ?? []}
          selectedIds={groundIds}
          onPress={(id) => updateSetup({ groundIds: toggleMember(groundIds, id) })}
        />
      </FilterRow>
      <ListRow title={lengthTitle}>
        <ChipRadioGroup
          label={lengthTitle}
          values={ROUND_LENGTHS}
          selectedValue={roundLength}
          getTitle={(length) => String(mode === 'pairs' ? getPairCount(length) : length)}
          onSelect={(length) => updateSetup({ roundLength: length })}
        />
      </ListRow>
      <VoiceSwitch />
      {isVoiceOn && (
        <SwitchRow
          title="Listen only"
          note={LISTEN_ONLY_NOTE}
          isOn={isListenOnly}
          onChange={(isOn) => updateSetup({ isListenOnly: isOn })}
        />
      )}
    </ListCard>
  );
};

export default RoundOptions;

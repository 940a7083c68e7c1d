import { useState } from 'react';
import { FlatList } from 'react-native';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import TextField from '../common/TextField';

const AUTOMATIC_VOICE = {
  id: undefined,
  name: 'Automatic',
  language: 'A different voice for each role',
};

/** A searchable, virtualized list, because an engine can offer hundreds of voices. */
const VoicePicker = ({ voices, selectedId, onSelect }) => {
  const [query, setQuery] = useState('');
  const matches = voices.filter(({ name, language }) =>
    `${name} ${language}`.toLowerCase().includes(query.trim().toLowerCase()),
  );
  return (
    <>
      <TextField
        icon="search"
        label="Search voices"
        placeholder="Search voices"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        role="radiogroup"
        aria-label="Voices"
        data={[AUTOMATIC_VOICE, ...matches]}
        keyExtractor={({ id }) => id ?? ''}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        renderItem={({ item: { id, name, language } }) => (
          <ListRow
            role="radio"
            title={name}
            detail={language}
            isChecked={id === selectedId}
            trailing={<Icon name={id === selectedId ? 'success' : 'pending'} color="primary" />}
            onPress={() => onSelect(id)}
          />
        )}
      />
    </>
  );
};

export default VoicePicker;

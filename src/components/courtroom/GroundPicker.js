import { useState } from 'react';
import { filterGrounds } from '../../domain/search';
import { useActions, useBank } from '../../hooks/useAppStore';
import { hasFinePointer } from '../../utils/focus';
import AppText from '../common/AppText';
import GroundChips from '../common/GroundChips';
import TextField from '../common/TextField';

const GroundPicker = () => {
  const { submitGround } = useActions();
  const [query, setQuery] = useState('');
  const grounds = filterGrounds(useBank().grounds, query);

  // Enter answers only when the query leaves no doubt which ground is meant.
  const submitQuery = () => {
    const isExactMatch = ({ shortName }) => shortName.toLowerCase() === query.trim().toLowerCase();
    const ground = grounds.length === 1 ? grounds[0] : grounds.find(isExactMatch);
    if (ground) submitGround(ground.id);
  };

  return (
    <>
      <TextField
        icon="search"
        label="Search grounds"
        placeholder="Search by name or rule"
        autoFocus={hasFinePointer()}
        blurOnSubmit={false}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={submitQuery}
      />
      <GroundChips grounds={grounds} onPress={submitGround} />
      {grounds.length === 0 && (
        <AppText color="textMuted">
          No ground matches. Try a shorter word, or a rule number.
        </AppText>
      )}
    </>
  );
};

export default GroundPicker;

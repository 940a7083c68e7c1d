import { useState } from 'react';
import BenchIndex from '../components/bench/BenchIndex';
import SearchResults from '../components/bench/SearchResults';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import TextField from '../components/common/TextField';
import { useActions } from '../hooks/useAppStore';
import { useBenchSearch } from '../hooks/useBenchSearch';
import { useRoundLauncher } from '../hooks/useRoundLauncher';

const BenchCardScreen = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const results = useBenchSearch(query);
  const { startDrill } = useActions();
  const launchRound = useRoundLauncher();
  return (
    <Screen
      title="Bench card"
      onBack={navigation.goBack}
      footer={
        results?.scenarios.length > 0 && (
          <Button
            title="Drill these"
            icon="play"
            onPress={() => launchRound(startDrill(results.scenarios))}
          />
        )
      }
    >
      <TextField
        icon="search"
        label="Search the bench card"
        placeholder="Text messages, therapist, 803(6)"
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      {results ? <SearchResults results={results} /> : <BenchIndex />}
    </Screen>
  );
};

export default BenchCardScreen;

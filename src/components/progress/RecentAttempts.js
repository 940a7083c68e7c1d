import { useState } from 'react';
import { formatDay } from '../../domain/calendar';
import { useFocusedStore } from '../../hooks/useAppStore';
import ListCard from '../common/ListCard';
import Section from '../common/Section';
import RulingSheet from '../ruling/RulingSheet';
import AttemptRow from '../summary/AttemptRow';

const RecentAttempts = ({ attempts }) => {
  const [selectedAttempt, setSelectedAttempt] = useState(null);
  const round = useFocusedStore(
    (state) => selectedAttempt && state.rounds.findLast(({ id }) => id === selectedAttempt.roundId),
  );
  return (
    <Section title="Recent attempts">
      <ListCard>
        {attempts.map((attempt) => (
          <AttemptRow
            key={attempt.sortKey}
            attempt={attempt}
            value={formatDay(attempt.localDay, 'MMM d')}
            onPress={() => setSelectedAttempt(attempt)}
          />
        ))}
      </ListCard>
      {round && (
        <RulingSheet
          round={round}
          itemIndex={round.attempts.indexOf(selectedAttempt)}
          onClose={() => setSelectedAttempt(null)}
        />
      )}
    </Section>
  );
};

export default RecentAttempts;

import { WITHDRAW_LABEL } from '../../constants/labels';
import { WITHDRAW_RESPONSE_ID } from '../../constants/modes';
import { useActions, useBank } from '../../hooks/useAppStore';
import { quoteText } from '../../utils/format';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';

const ResponsePicker = ({ scenarioId }) => {
  const bank = useBank();
  const { submitResponse } = useActions();
  return (
    <ListCard>
      {bank.responseChoices[scenarioId].map((conceptId) => {
        const { name, responseText } = bank.conceptsById.get(conceptId);
        return (
          <ListRow
            key={conceptId}
            title={name}
            detail={quoteText(responseText)}
            onPress={() => submitResponse(conceptId)}
          />
        );
      })}
      <ListRow
        title={WITHDRAW_LABEL}
        detail="The objection is good, and none of these answers it."
        onPress={() => submitResponse(WITHDRAW_RESPONSE_ID)}
      />
    </ListCard>
  );
};

export default ResponsePicker;

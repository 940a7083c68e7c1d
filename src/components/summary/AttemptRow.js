import { getGradedScenario, getGroundName } from '../../domain/bank';
import { hasSecondaryGround } from '../../domain/grading';
import { describeCall, describeCorrectCall, getAttemptSide } from '../../domain/verdict';
import { useBank } from '../../hooks/useAppStore';
import { joinDetails } from '../../utils/format';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

const describeItem = (bank, attempt) => {
  const scenario = getGradedScenario(bank, attempt);
  if (!scenario) {
    const note = bank.scenariosById.has(attempt.scenarioId) ? 'Revised item' : 'Retired item';
    return { name: getGroundName(bank, attempt.targetGround), note };
  }
  const callLabel = hasSecondaryGround(attempt, scenario) ? 'Best' : 'Correct';
  return {
    name: bank.conceptsById.get(scenario.conceptIds[0]).name,
    note: `${callLabel}: ${describeCorrectCall(bank, scenario, getAttemptSide(attempt))}`,
  };
};

/** The item's concept, the user's call and the correct one, as a row that opens the ruling. */
const AttemptRow = ({ attempt, prefix = '', value, onPress }) => {
  const bank = useBank();
  const tone = attempt.correct ? 'success' : 'error';
  const { name, note } = describeItem(bank, attempt);
  const callText = `You: ${describeCall(bank, attempt)}`;
  return (
    <ListRow
      leading={<Icon name={tone} color={tone} />}
      label={`${attempt.correct ? 'Right' : 'Missed'}: ${joinDetails(prefix + name, callText, note, value)}`}
      title={prefix + name}
      detail={`${callText}\n${note}`}
      value={value}
      onPress={onPress}
    />
  );
};

export default AttemptRow;

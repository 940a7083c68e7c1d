import { View } from 'react-native';
import { getScenarioRows, isUnobjectionable, splitCites } from '../../domain/bank';
import { hasSecondaryGround } from '../../domain/grading';
import { highlightKeyPhrase } from '../../domain/highlighting';
import { describeCorrectCall, getUngradedVerdict, getVerdict } from '../../domain/verdict';
import { useBank } from '../../hooks/useAppStore';
import { commonStyles } from '../../styles/commonStyles';
import { formatSeconds } from '../../utils/format';
import AppText from '../common/AppText';
import Callout from '../common/Callout';
import Chip from '../common/Chip';
import ExpandableRow from '../common/ExpandableRow';
import Excerpt from './Excerpt';
import RulingNotes from './RulingNotes';
import VerdictBanner from './VerdictBanner';

const getTimeText = ({ answer, responseMs }) => {
  if (answer === 'timeout') return 'Time ran out';
  return responseMs !== null && formatSeconds(responseMs);
};

const getCallLabel = (scenario, attempt, side) => {
  if (side === 'proponent' || isUnobjectionable(scenario)) return 'Correct call';
  return attempt && hasSecondaryGround(attempt, scenario) ? 'Best ground' : 'Correct ground';
};

/** One ruling. `attempt` is undefined in Listen only, and `scenario` if the item is retired. */
const Ruling = ({ scenario, attempt, side, isShort, onOpenCite }) => {
  const bank = useBank();
  const banner = (
    <VerdictBanner
      verdict={attempt ? getVerdict(bank, attempt) : getUngradedVerdict(scenario)}
      timeText={attempt && getTimeText(attempt)}
    />
  );
  if (!scenario) {
    return (
      <>
        {banner}
        <Callout tone="neutral" title="Retired item">
          This item has left the bank. Your answer still counts as it was graded.
        </Callout>
      </>
    );
  }
  const [mainCite, ...otherCites] = splitCites(scenario.cite);
  const isRevised = attempt && attempt.scenarioVersion !== scenario.version;
  return (
    <>
      {banner}
      {isRevised && (
        <Callout tone="neutral" title="Revised item">
          This item has changed since you answered. Your answer counts as it was graded. The current
          ruling follows.
        </Callout>
      )}
      <View style={commonStyles.splitRow}>
        <View style={commonStyles.shrink}>
          <AppText variant="label" color="accentText">
            {getCallLabel(scenario, attempt, side)}
          </AppText>
          <AppText variant="heading">{describeCorrectCall(bank, scenario, side)}</AppText>
        </View>
        <Chip title={mainCite} icon="benchCard" onPress={() => onOpenCite(scenario)} />
      </View>
      <Excerpt rows={highlightKeyPhrase(scenario)} />
      {!isShort && (
        <>
          <AppText>{scenario.explanation}</AppText>
          <RulingNotes scenario={scenario} attempt={isRevised ? undefined : attempt} side={side} />
          {otherCites.length > 0 && (
            <AppText
              variant="caption"
              color="textMuted"
            >{`See also ${otherCites.join('; ')}`}</AppText>
          )}
          <ExpandableRow title="Read the record">
            <Excerpt
              rows={getScenarioRows(scenario).map(({ speaker, text }) => ({
                speaker,
                spans: [{ text }],
              }))}
            />
          </ExpandableRow>
        </>
      )}
    </>
  );
};

export default Ruling;

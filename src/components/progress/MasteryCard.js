import { View } from 'react-native';
import { MASTERY_LABELS, MASTERY_TONES } from '../../constants/labels';
import { formatDueDay } from '../../domain/calendar';
import { getMastery, getNextMasteryLevel } from '../../domain/mastery';
import { getAccuracy } from '../../domain/scheduling';
import { commonStyles } from '../../styles/commonStyles';
import { formatCount, formatPercent, joinDetails } from '../../utils/format';
import AppText from '../common/AppText';
import Callout from '../common/Callout';
import Card from '../common/Card';
import Medallion from '../common/Medallion';

const describeRequirements = (groundStat, { minAttempts, minAccuracy, minIntervalDays }) =>
  [
    groundStat.attempts < minAttempts &&
      `${formatCount(minAttempts - groundStat.attempts, 'more attempt')}.`,
    getAccuracy(groundStat) < minAccuracy &&
      `${formatPercent(minAccuracy)} over your last 30 attempts.`,
    groundStat.intervalDays < minIntervalDays &&
      `A review interval of ${minIntervalDays} days, which correct answers in a row build up.`,
  ]
    .filter(Boolean)
    .join(' ');

const MasteryCard = ({ groundStat, today }) => {
  const mastery = getMastery(groundStat);
  const nextLevel = getNextMasteryLevel(groundStat);
  const figuresText =
    groundStat.attempts === 0
      ? 'No attempts yet'
      : joinDetails(
          formatPercent(getAccuracy(groundStat)),
          formatCount(groundStat.attempts, 'attempt'),
          `review ${formatDueDay(groundStat.dueDay, today)}`,
        );
  return (
    <Card style={commonStyles.stack}>
      <View style={[commonStyles.wrapRow, commonStyles.wideRow]}>
        <Medallion icon={mastery} tone={MASTERY_TONES[mastery]} />
        <View style={commonStyles.halfColumn}>
          <AppText variant="title">{MASTERY_LABELS[mastery]}</AppText>
          <AppText variant="small" color="textMuted">
            {figuresText}
          </AppText>
        </View>
      </View>
      {nextLevel && (
        <Callout tone="info" title={`To reach ${MASTERY_LABELS[nextLevel.id]}`}>
          {describeRequirements(groundStat, nextLevel)}
        </Callout>
      )}
    </Card>
  );
};

export default MasteryCard;

import { View } from 'react-native';
import { listRuledIndexes } from '../../domain/round';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions } from '../../hooks/useAppStore';
import { commonStyles } from '../../styles/commonStyles';
import { hasFinePointer } from '../../utils/focus';
import AppText from '../common/AppText';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import FocusRegion from '../common/FocusRegion';
import IconButton from '../common/IconButton';
import RulingSheet from '../ruling/RulingSheet';

/** Replaces the transcript while paused. `reviewPosition` selects an earlier ruling to show. */
const PausePanel = ({ round, reviewPosition, onReview, onLeave }) => {
  const { resumeRound } = useActions();
  const ruledIndexes = listRuledIndexes(round);
  useAnnouncement('Paused');
  return (
    <FocusRegion style={commonStyles.grow}>
      <EmptyState icon="pause" title="Paused" hint="The clock is stopped and the record is hidden.">
        <Button title="Resume" icon="play" onPress={resumeRound} />
        {!round.isListenOnly && (
          <Button title="Finish later" variant="secondary" onPress={() => onLeave(false)} />
        )}
        <Button title="End round" variant="secondary" onPress={() => onLeave(true)} />
      </EmptyState>
      {hasFinePointer() && (
        <AppText variant="caption" color="textMuted" style={commonStyles.centeredText}>
          Keys: O to object, N for no objection, Right Arrow for next, P to pause
        </AppText>
      )}
      {reviewPosition !== null && (
        <RulingSheet
          title={`Ruling ${reviewPosition + 1} of ${ruledIndexes.length}`}
          round={round}
          itemIndex={ruledIndexes[reviewPosition]}
          onClose={() => onReview(null)}
          footer={
            <View style={commonStyles.row}>
              <IconButton
                icon="chevronLeft"
                label="Earlier ruling"
                isRepeatable
                isDisabled={reviewPosition === 0}
                onPress={() => onReview(reviewPosition - 1)}
              />
              <Button title="Resume" icon="play" style={commonStyles.fill} onPress={resumeRound} />
              <IconButton
                icon="chevronRight"
                label="Later ruling"
                isRepeatable
                isDisabled={reviewPosition === ruledIndexes.length - 1}
                onPress={() => onReview(reviewPosition + 1)}
              />
            </View>
          }
        />
      )}
    </FocusRegion>
  );
};

export default PausePanel;

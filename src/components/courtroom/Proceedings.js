import { StyleSheet, View } from 'react-native';
import { EXAMINATION_LABELS, SPEAKER_ROLE_LABELS, TOPIC_LABELS } from '../../constants/labels';
import { getBriefing, getRecordLines } from '../../domain/transcript';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppStore, useBank } from '../../hooks/useAppStore';
import { commonStyles, SCREEN_PADDING } from '../../styles/commonStyles';
import { joinDetails } from '../../utils/format';
import Callout from '../common/Callout';
import ProgressBar from '../common/ProgressBar';
import Transcript from './Transcript';

/** The progress bar, the context and the transcript so far. */
const Proceedings = ({ round, player: { itemIndex, phase }, lines }) => {
  const bank = useBank();
  const isSpoken = useAppStore((state) => state.narrationStatus !== 'off');
  const { finishLine } = useActions();
  const { topic, examinationType, briefingText } = getBriefing(bank, round, itemIndex);
  const isHearing = round.mode === 'hearing';
  const itemCount = round.itemIds.length;
  const ratio = isHearing
    ? lines.length / getRecordLines(bank, round, itemCount).length
    : itemIndex / itemCount;

  const lastLine = lines.at(-1);
  const lineText = lastLine && `${SPEAKER_ROLE_LABELS[lastLine.speaker]}: ${lastLine.text}`;
  useAnnouncement(!isSpoken && (lineText ?? briefingText));

  return (
    <View style={[commonStyles.column, styles.container]}>
      <ProgressBar label="Round progress" ratio={ratio} />
      <View role="log" aria-label="Transcript" style={styles.record}>
        <Transcript
          key={isHearing ? round.id : itemIndex}
          briefing={
            <Callout
              tone="info"
              title={joinDetails(TOPIC_LABELS[topic], EXAMINATION_LABELS[examinationType])}
            >
              {briefingText}
            </Callout>
          }
          lines={lines}
          isLastLineCurrent={phase !== 'revealing'}
          // In a hearing, the second tap of a double tap would waive the line that the first revealed.
          isTapRepeatable={!isHearing}
          onPress={finishLine}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: 10,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 12,
    paddingBottom: 4,
  },
  record: { flex: 1, gap: 10 },
});

export default Proceedings;

import { StyleSheet, View } from 'react-native';
import { getGroundName } from '../../domain/bank';
import { annotateRecord } from '../../domain/hearing';
import { useBank } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import TranscriptLine from '../courtroom/TranscriptLine';

const OUTCOMES = {
  caught: { title: 'Caught', tone: 'success' },
  trapAvoided: { title: 'Trap avoided', tone: 'success' },
  withheld: { title: 'Rightly withheld', tone: 'success' },
  wrongGround: { title: 'Wrong ground', tone: 'warning' },
  waived: { title: 'Waived', tone: 'error' },
  needless: { title: 'Needless objection', tone: 'error' },
  untimely: { title: 'Too late', tone: 'error' },
  overruled: { title: 'Overruled', tone: 'error' },
};

const Annotation = ({ annotation: { outcome, groundGiven }, targetGround, onPress }) => {
  const bank = useBank();
  const colors = useColors();
  const { title, tone } = OUTCOMES[outcome];
  const detail = groundGiven
    ? `You: ${getGroundName(bank, groundGiven)}`
    : getGroundName(bank, targetGround);
  return (
    <View style={[styles.annotation, { backgroundColor: colors[`${tone}Tint`] }]}>
      <ListRow
        leading={<Icon name={tone} color={tone} />}
        title={title}
        detail={detail}
        onPress={onPress}
      />
    </View>
  );
};

/** The hearing's record, with each call marked under its line. */
const HearingDebrief = ({ round, onOpenRuling }) => {
  const lines = annotateRecord(useBank(), round);
  return (
    <>
      <View style={commonStyles.wrapRow}>
        {Object.entries(OUTCOMES).map(([outcome, { title, tone }]) => {
          const count = lines.filter((line) => line.annotation?.outcome === outcome).length;
          return (
            count > 0 && (
              <Badge key={outcome} icon={tone} tone={tone} title={`${title}: ${count}`} />
            )
          );
        })}
      </View>
      <Section title="The record">
        <Card style={styles.record}>
          {lines.map((line) => (
            <View key={line.key}>
              <TranscriptLine speaker={line.speaker} text={line.text} variant="quote" />
              {line.annotation && (
                <Annotation
                  annotation={line.annotation}
                  targetGround={round.attempts[line.itemIndex]?.targetGround}
                  onPress={() =>
                    onOpenRuling({
                      itemIndex: line.itemIndex,
                      strayLine: line.isDecisionLine ? null : line,
                    })
                  }
                />
              )}
            </View>
          ))}
        </Card>
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  record: { paddingHorizontal: 0, paddingVertical: 8 },
  annotation: { marginHorizontal: 14, marginBottom: 6, paddingHorizontal: 10, borderRadius: 8 },
});

export default HearingDebrief;

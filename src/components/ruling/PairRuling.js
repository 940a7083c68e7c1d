import { View } from 'react-native';
import { splitCites } from '../../domain/bank';
import { highlightDifferences } from '../../domain/highlighting';
import { describeCall, describeCorrectCall, getVerdict } from '../../domain/verdict';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBank } from '../../hooks/useAppStore';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Section from '../common/Section';
import Touchable from '../common/Touchable';
import Excerpt from './Excerpt';
import RulingNotes from './RulingNotes';

const TWIN_TITLES = ['First item', 'Second item'];

const TwinRuling = ({ scenario, attempt, rows, onOpenCite }) => {
  const bank = useBank();
  const styles = useStyles();
  const colors = useColors();
  const { title, tone } = getVerdict(bank, attempt);
  const [mainCite] = splitCites(scenario.cite);
  useAnnouncement(title);
  return (
    <View style={[commonStyles.halfColumn, styles.twin]}>
      <View
        accessible
        role="alert"
        style={[styles.verdict, { backgroundColor: colors[`${tone}Tint`] }]}
      >
        <View style={styles.verdictTitle}>
          <Icon name={tone} size={20} color={tone} />
          <AppText variant="cardTitle" color={tone} style={commonStyles.fill}>
            {title}
          </AppText>
        </View>
        <AppText
          variant="caption"
          color={tone}
        >{`You said: ${describeCall(bank, attempt)}`}</AppText>
      </View>
      <View style={styles.body}>
        <Excerpt rows={rows} variant="quoteSmall" isBoxed={false} />
        <Touchable style={styles.cite} onPress={() => onOpenCite(scenario)}>
          <AppText variant="cardTitle">{describeCorrectCall(bank, scenario, 'objector')}</AppText>
          <AppText variant="caption" color="textMuted" style={styles.citeText}>
            {mainCite}
          </AppText>
        </Touchable>
        <AppText variant="small">{scenario.explanation}</AppText>
      </View>
    </View>
  );
};

const PairRuling = ({ attempts, onOpenCite }) => {
  const bank = useBank();
  const twins = attempts.map((attempt) => bank.scenariosById.get(attempt.scenarioId));
  const twinRows = highlightDifferences(twins);
  return (
    <>
      <AppText role="heading" aria-level={2} variant="header">
        What changed?
      </AppText>
      <View style={commonStyles.wrapRow}>
        {twins.map((scenario, index) => (
          <TwinRuling
            key={scenario.id}
            scenario={scenario}
            attempt={attempts[index]}
            rows={twinRows[index]}
            onOpenCite={onOpenCite}
          />
        ))}
      </View>
      {twins.map((scenario, index) => (
        <Section key={scenario.id} title={TWIN_TITLES[index]}>
          <RulingNotes scenario={scenario} attempt={attempts[index]} side="objector" />
        </Section>
      ))}
    </>
  );
};

const useStyles = createStylesHook((colors) => ({
  twin: { overflow: 'hidden', borderRadius: 12, borderWidth: 1, borderColor: colors.border },
  verdict: { paddingHorizontal: 10, paddingVertical: 8 },
  verdictTitle: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  body: { gap: 6, padding: 10 },
  cite: { justifyContent: 'center' },
  citeText: { textDecorationLine: 'underline' },
}));

export default PairRuling;

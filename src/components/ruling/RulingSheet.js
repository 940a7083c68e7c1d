import { getGradedScenario } from '../../domain/bank';
import { getRules, getRulingAttempts } from '../../domain/round';
import { getItemScenario } from '../../domain/transcript';
import { getStrayVerdict } from '../../domain/verdict';
import { useBank } from '../../hooks/useAppStore';
import { useBenchNavigation } from '../../hooks/useBenchNavigation';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import PairRuling from './PairRuling';
import Ruling from './Ruling';
import VerdictBanner from './VerdictBanner';

/** The ruling on one item of `round`, on its pair, or on an objection to a hearing's `strayLine`. */
const RulingSheet = ({ round, itemIndex, strayLine, isShort, title, footer, onClose }) => {
  const bank = useBank();
  const { openBenchEntry } = useBenchNavigation();
  const scenario = getItemScenario(bank, round, itemIndex);
  const attempts = getRulingAttempts(round, itemIndex);
  const openCite = ({ targetGround, conceptIds }) => openBenchEntry(targetGround, conceptIds[0]);

  const renderContent = () => {
    if (strayLine) {
      const verdict = getStrayVerdict(scenario, strayLine);
      return (
        <>
          <VerdictBanner verdict={verdict} />
          <AppText>{verdict.explanation}</AppText>
        </>
      );
    }
    if (attempts.length === 2 && attempts.every((attempt) => getGradedScenario(bank, attempt))) {
      return <PairRuling attempts={attempts} onOpenCite={openCite} />;
    }
    return (
      <Ruling
        scenario={scenario}
        attempt={round.attempts[itemIndex]}
        side={getRules(round).side}
        isShort={isShort}
        onOpenCite={openCite}
      />
    );
  };

  return (
    <Sheet
      label="Ruling"
      title={title}
      scrollKey={itemIndex}
      onClose={onClose}
      footer={footer ?? <Button title="Close" onPress={onClose} />}
    >
      {renderContent()}
    </Sheet>
  );
};

export default RulingSheet;

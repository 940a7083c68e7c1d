import { SPEAKER_LABELS } from '../../constants/labels';
import { useActions } from '../../hooks/useAppStore';
import { formatSpeakerPrefix } from '../../utils/format';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';
import GroundPicker from './GroundPicker';
import RecallField from './RecallField';
import ResponsePicker from './ResponsePicker';

const INPUTS = {
  picker: { title: 'On what ground?', Input: GroundPicker, quotedLineCount: 1 },
  text: { title: 'On what ground?', Input: RecallField, quotedLineCount: 1 },
  response: { title: 'Your response?', Input: ResponsePicker, quotedLineCount: 2 },
};

/** Takes the user's ground or response. In Trial, an objection cannot be taken back. */
const NamingSheet = ({ rules, scenarioId, lines, pauseAction }) => {
  const { cancelObjection } = useActions();
  const { title, Input, quotedLineCount } = INPUTS[rules.input];
  return (
    <Sheet
      title={title}
      action={pauseAction}
      isFullHeight={rules.input === 'picker'}
      onClose={rules.timing === 'timed' ? undefined : cancelObjection}
    >
      {lines
        .slice(-quotedLineCount)
        .map(({ key, speaker, label = SPEAKER_LABELS[speaker], text }) => (
          <AppText key={key} variant="quoteSmall" color="textMuted">
            {formatSpeakerPrefix(label) + text}
          </AppText>
        ))}
      <Input scenarioId={scenarioId} />
    </Sheet>
  );
};

export default NamingSheet;

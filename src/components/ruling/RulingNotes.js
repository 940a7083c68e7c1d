import { listRulingNotes } from '../../domain/rulingNotes';
import { useBank } from '../../hooks/useAppStore';
import Callout from '../common/Callout';

const RulingNotes = ({ scenario, attempt, side }) =>
  listRulingNotes(useBank(), scenario, attempt, side).map(({ tone, title, text }) => (
    <Callout key={title} tone={tone} title={title}>
      {text}
    </Callout>
  ));

export default RulingNotes;

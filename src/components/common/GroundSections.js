import { useBank } from '../../hooks/useAppStore';
import DeferredContent from './DeferredContent';
import ListCard from './ListCard';
import Section from './Section';

const INITIAL_GROUP_COUNT = 2;

/** Every ground as `renderRow(ground)`, in one card for each group. */
const GroundSections = ({ renderRow }) =>
  [...useBank().groundsByGroup].map(([group, grounds], index) => (
    <DeferredContent key={group} isDeferred={index >= INITIAL_GROUP_COUNT}>
      <Section title={group}>
        <ListCard>{grounds.map(renderRow)}</ListCard>
      </Section>
    </DeferredContent>
  ));

export default GroundSections;

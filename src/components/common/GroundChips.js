import { View } from 'react-native';
import { commonStyles } from '../../styles/commonStyles';
import { groupBy } from '../../utils/collections';
import Chip from './Chip';
import Section from './Section';

/** `grounds` as chips under their groups. With `selectedIds` the chips are checkboxes. */
const GroundChips = ({ grounds, selectedIds, onPress }) =>
  [...groupBy(grounds, (ground) => ground.group)].map(([group, members]) => (
    <Section key={group} title={group}>
      <View style={commonStyles.wrapRow}>
        {members.map(({ id, shortName }) => (
          <Chip
            key={id}
            title={shortName}
            role={selectedIds ? 'checkbox' : 'button'}
            isChecked={selectedIds?.includes(id)}
            onPress={() => onPress(id)}
          />
        ))}
      </View>
    </Section>
  ));

export default GroundChips;

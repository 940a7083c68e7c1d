import { View } from 'react-native';
import { commonStyles } from '../../styles/commonStyles';
import Chip from './Chip';

const ChipRadioGroup = ({ label, values, selectedValue, getTitle, onSelect }) => (
  <View role="radiogroup" aria-label={label} style={[commonStyles.wrapRow, commonStyles.shrink]}>
    {values.map((value) => (
      <Chip
        key={value}
        role="radio"
        title={getTitle(value)}
        isChecked={value === selectedValue}
        onPress={() => onSelect(value)}
      />
    ))}
  </View>
);

export default ChipRadioGroup;

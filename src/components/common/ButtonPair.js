import { View } from 'react-native';
import { commonStyles } from '../../styles/commonStyles';
import Button from './Button';

/** Two buttons side by side, or stacked under large text. Each prop is the props of a Button. */
const ButtonPair = ({ secondary, primary }) => (
  <View style={commonStyles.wrapRow}>
    {secondary && <Button variant="secondary" style={commonStyles.halfColumn} {...secondary} />}
    <Button style={commonStyles.halfColumn} {...primary} />
  </View>
);

export default ButtonPair;

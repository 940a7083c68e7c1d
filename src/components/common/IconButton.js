import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, color, ...touchableProps }) => (
  <Touchable style={styles.button} {...touchableProps}>
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

export default IconButton;

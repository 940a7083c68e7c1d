import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import Touchable from './Touchable';

const Card = ({ style, ...props }) => {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
};

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: 14,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));

export default Card;

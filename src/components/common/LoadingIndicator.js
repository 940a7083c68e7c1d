import { ActivityIndicator } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';

const LoadingIndicator = () => (
  <ActivityIndicator
    aria-label="Loading"
    size="large"
    color={useColors().primary}
    style={commonStyles.grow}
  />
);

export default LoadingIndicator;

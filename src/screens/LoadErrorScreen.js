import { Platform } from 'react-native';
import FailureNotice from '../components/shell/FailureNotice';

const REMEDY = Platform.select({
  web: 'Check your connection, then restart.',
  default:
    'Restart the app. If this keeps happening, export your progress and install the app again.',
});

const LoadErrorScreen = () => (
  <FailureNotice
    title="The scenarios could not be loaded"
    hint={`Your progress is untouched. ${REMEDY}`}
  />
);

export default LoadErrorScreen;

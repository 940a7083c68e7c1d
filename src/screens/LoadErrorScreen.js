import FailureNotice from '../components/shell/FailureNotice';

const LoadErrorScreen = () => (
  <FailureNotice
    title="The scenarios could not be loaded"
    hint="Your progress is untouched. Restart the app. If this keeps happening, export your progress and install the app again."
  />
);

export default LoadErrorScreen;

import { reloadAppAsync } from 'expo';
import { APP_NAME } from '../../constants/notices';
import { useActions } from '../../hooks/useAppStore';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';

/** A blocking screen that offers a restart and Export. */
const FailureNotice = ({ title, hint }) => {
  const { exportProgress, flushWrites } = useActions();
  const restartApp = () => flushWrites().then(() => reloadAppAsync());
  return (
    <Screen title={APP_NAME}>
      <EmptyState icon="warning" title={title} hint={hint}>
        <Button title="Restart" icon="retry" onPress={restartApp} />
        <Button
          title="Export progress"
          icon="export"
          variant="secondary"
          onPress={exportProgress}
        />
      </EmptyState>
    </Screen>
  );
};

export default FailureNotice;

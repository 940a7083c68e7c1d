import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import { APP_NAME } from '../constants/notices';

const OtherTabScreen = () => (
  <Screen title={APP_NAME}>
    <EmptyState
      icon="tab"
      title="Open in another tab"
      hint="Only one tab can save progress. Use the other tab, or close it and reload this one."
    />
  </Screen>
);

export default OtherTabScreen;

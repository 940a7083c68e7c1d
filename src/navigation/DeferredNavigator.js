import { useEffect, useState } from 'react';
import InterimTrain from './InterimTrain';

const TAP_DURATION_MS = 300;

/** Shows InterimTrain until `Navigator` has loaded and no tap is in progress, then hands over. */
const DeferredNavigator = ({ Navigator }) => {
  const [requestedRouteName, setRequestedRouteName] = useState(null);
  const [recentTouchCount, setRecentTouchCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => setRecentTouchCount(0), TAP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [recentTouchCount]);

  if (Navigator && (recentTouchCount === 0 || requestedRouteName))
    return <Navigator requestedRouteName={requestedRouteName} />;
  return (
    <InterimTrain
      isWaiting={requestedRouteName !== null}
      onNavigate={setRequestedRouteName}
      onTouchStart={() => setRecentTouchCount(recentTouchCount + 1)}
    />
  );
};

export default DeferredNavigator;

import { View } from 'react-native';
import LoadingIndicator from '../components/common/LoadingIndicator';
import { NavigationContext, TabBarContext } from '../hooks/useScreenContext';
import TrainScreen from '../screens/TrainScreen';
import { commonStyles } from '../styles/commonStyles';
import TabBar from './TabBar';

/** A working Train tab while the navigator loads. `onNavigate` receives a requested route's name. */
const InterimTrain = ({ isWaiting, onNavigate, onTouchStart }) => {
  const observeTouch = () => {
    onTouchStart();
    return false;
  };
  return (
    <NavigationContext value={{ navigate: onNavigate }}>
      <TabBarContext value>
        <View style={commonStyles.fill} onStartShouldSetResponderCapture={observeTouch}>
          {isWaiting ? <LoadingIndicator /> : <TrainScreen />}
          <TabBar activeName="Train" onSelect={onNavigate} />
        </View>
      </TabBarContext>
    </NavigationContext>
  );
};

export default InterimTrain;

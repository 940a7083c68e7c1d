import { View } from 'react-native';
import { NavigationContext, TabBarContext } from '../hooks/useScreenContext';
import TrainScreen from '../screens/TrainScreen';
import { commonStyles } from '../styles/commonStyles';
import TabBar from './TabBar';

/** A working Train tab while the navigator loads. `onNavigate` receives a requested route's name. */
const InterimTrain = ({ onNavigate, onTouchStart }) => {
  const observeTouch = () => {
    onTouchStart();
    return false;
  };
  return (
    <NavigationContext value={{ navigate: onNavigate }}>
      <TabBarContext value>
        <View style={commonStyles.fill} onStartShouldSetResponderCapture={observeTouch}>
          <TrainScreen />
          <TabBar activeName="Train" onSelect={onNavigate} />
        </View>
      </TabBarContext>
    </NavigationContext>
  );
};

export default InterimTrain;

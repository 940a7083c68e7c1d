import { View } from 'react-native';
import { getRules } from '../../domain/round';
import { useActions } from '../../hooks/useAppStore';
import { commonStyles } from '../../styles/commonStyles';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import RulingSheet from '../ruling/RulingSheet';

/** The ruling on the call just made at `line`. */
const CurrentRuling = ({ round, line, pauseAction, onBack }) => {
  const { dismissRuling } = useActions();
  const isShort = getRules(round).ruling === 'short';
  return (
    <RulingSheet
      round={round}
      itemIndex={line.itemIndex}
      strayLine={isShort && !line.isDecisionLine ? line : null}
      isShort={isShort}
      footer={
        <View style={commonStyles.row}>
          <IconButton icon="back" label="Earlier ruling" isDisabled={!onBack} onPress={onBack} />
          <Button
            title={isShort ? 'Continue' : 'Next'}
            style={commonStyles.fill}
            onPress={dismissRuling}
          />
          <IconButton {...pauseAction} />
        </View>
      }
    />
  );
};

export default CurrentRuling;

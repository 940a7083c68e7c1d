import { View } from 'react-native';
import { MODES } from '../../constants/modes';
import { useActions, useFocusedStore } from '../../hooks/useAppStore';
import { useRoundLauncher } from '../../hooks/useRoundLauncher';
import { commonStyles } from '../../styles/commonStyles';
import { joinDetails } from '../../utils/format';
import AppText from '../common/AppText';
import ButtonPair from '../common/ButtonPair';
import Card from '../common/Card';

const ResumeCard = () => {
  const round = useFocusedStore((state) => state.openRound);
  const { startOpenRound, endOpenRound } = useActions();
  const launchRound = useRoundLauncher();
  if (!round) return null;
  // A hearing's item count would tell the user how many decisions it holds.
  const progressText =
    round.mode !== 'hearing' && `${round.attempts.length} of ${round.itemIds.length} answered`;
  return (
    <Card style={commonStyles.tightStack}>
      <View>
        <AppText variant="cardTitle">Round in progress</AppText>
        <AppText variant="small" color="textMuted">
          {joinDetails(MODES[round.mode].title, progressText)}
        </AppText>
      </View>
      <ButtonPair
        secondary={{ title: 'End round', onPress: endOpenRound }}
        primary={{ title: 'Resume', icon: 'play', onPress: () => launchRound(startOpenRound()) }}
      />
    </Card>
  );
};

export default ResumeCard;

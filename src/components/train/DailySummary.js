import { View } from 'react-native';
import { NO_VALUE_LABEL } from '../../constants/labels';
import { DOCKET_SIZE } from '../../constants/modes';
import { getCorrectRatio } from '../../domain/statistics';
import { useDocketStatus } from '../../hooks/useDocketStatus';
import { useNavigation } from '../../hooks/useScreenContext';
import { useTrendAttempts } from '../../hooks/useTrendAttempts';
import { commonStyles } from '../../styles/commonStyles';
import { formatPercent } from '../../utils/format';
import Icon from '../common/Icon';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import StatTile from '../common/StatTile';

const DailySummary = () => {
  const navigation = useNavigation();
  const docketStatus = useDocketStatus();
  const accuracy = getCorrectRatio(useTrendAttempts());
  return (
    <>
      <View style={commonStyles.wrapRow}>
        <StatTile
          icon="streak"
          value={docketStatus?.streak ?? NO_VALUE_LABEL}
          caption="day streak"
        />
        <StatTile icon="accuracy" value={formatPercent(accuracy)} caption="last 30 days" />
      </View>
      <ListCard>
        <ListRow
          leading={<Icon name="docket" color="primary" />}
          title="Today's docket"
          detail={`${docketStatus?.completedCount ?? NO_VALUE_LABEL} of ${DOCKET_SIZE} heard`}
          onPress={() => navigation.navigate('Docket')}
        />
      </ListCard>
    </>
  );
};

export default DailySummary;

import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../styles/commonStyles';
import { scaleWithText } from '../../styles/typography';
import { formatCount, formatPercent, joinDetails } from '../../utils/format';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';

const AccuracyRow = ({ title, accuracy, attemptCount, note, badge }) => (
  <View style={styles.row}>
    <View style={commonStyles.splitRow}>
      <AppText variant="bodyStrong">{title}</AppText>
      {badge}
    </View>
    <View style={commonStyles.row}>
      <View style={commonStyles.fill}>
        <ProgressBar ratio={accuracy ?? 0} />
      </View>
      <AppText variant="captionStrong" style={styles.percent}>
        {formatPercent(accuracy)}
      </AppText>
    </View>
    <AppText variant="caption" color="textMuted">
      {joinDetails(formatCount(attemptCount, 'attempt'), note)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10 },
  percent: { minWidth: scaleWithText(32), textAlign: 'right' },
});

export default AccuracyRow;

import { StyleSheet, View } from 'react-native';
import { scaleWithText } from '../../styles/typography';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';

const StepperRow = ({
  title,
  detail,
  value,
  range: { minimum, maximum, step },
  formatValue,
  onChange,
}) => {
  const stepValue = (delta) =>
    onChange(Math.min(maximum, Math.max(minimum, Number((value + delta).toFixed(2)))));
  return (
    <ListRow title={title} detail={detail}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          color="primary"
          label={`Decrease ${(detail ?? title).toLowerCase()}`}
          isRepeatable
          isDisabled={value <= minimum}
          onPress={() => stepValue(-step)}
        />
        <AppText aria-live="polite" variant="smallStrong" style={styles.value}>
          {formatValue(value)}
        </AppText>
        <IconButton
          icon="plus"
          color="primary"
          label={`Increase ${(detail ?? title).toLowerCase()}`}
          isRepeatable
          isDisabled={value >= maximum}
          onPress={() => stepValue(step)}
        />
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: scaleWithText(38), textAlign: 'center' },
});

export default StepperRow;

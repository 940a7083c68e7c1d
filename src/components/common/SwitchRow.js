import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from './AppText';
import ListRow from './ListRow';

/** `note` stays at full contrast when the switch is disabled, because it gives the reason. */
const SwitchRow = ({ title, note, isOn, onChange, isDisabled }) => {
  const styles = useStyles();
  return (
    <View>
      <ListRow
        role="switch"
        title={title}
        isChecked={isOn}
        isDisabled={isDisabled}
        onPress={() => onChange(!isOn)}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        }
      />
      {note ? (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 16, height: 16, borderRadius: 8, backgroundColor: colors.borderStrong },
  thumbOn: { backgroundColor: colors.onPrimary },
  note: { paddingBottom: 10 },
}));

export default SwitchRow;

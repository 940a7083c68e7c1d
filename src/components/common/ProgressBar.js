import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';

/** Without `label` the bar is decorative, and the text beside it must give the value. */
const ProgressBar = ({ ratio, label }) => {
  const styles = useStyles();
  const percent = Math.round(ratio * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View style={styles.track} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.surfaceMuted },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));

export default ProgressBar;

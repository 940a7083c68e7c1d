import { View } from 'react-native';
import { SPEAKER_LABELS } from '../../constants/labels';
import { createStylesHook } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import { scaleWithText } from '../../styles/typography';
import AppText from '../common/AppText';

/** "Q." and "A." hang in the margin, as in a reporter's record. Other speakers are named above. */
const TranscriptLine = ({
  speaker,
  label = SPEAKER_LABELS[speaker],
  text,
  isCurrent,
  variant = 'record',
}) => {
  const styles = useStyles();
  const hasMarginLabel = speaker === 'Q' || speaker === 'A';
  return (
    <View accessible style={[styles.line, isCurrent && styles.currentLine]}>
      {hasMarginLabel && (
        <AppText variant="cardTitle" color="accentText" style={styles.marginLabel}>
          {label}
        </AppText>
      )}
      <View style={commonStyles.fill}>
        {!hasMarginLabel && (
          <AppText variant="label" color="accentText">
            {label}
          </AppText>
        )}
        <AppText variant={variant}>{text}</AppText>
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 10,
    paddingLeft: 12,
    paddingRight: 14,
    paddingVertical: 8,
    borderLeftWidth: 4,
    borderLeftColor: colors.surface,
  },
  currentLine: { borderLeftColor: colors.primary, backgroundColor: colors.surfaceMuted },
  marginLabel: { minWidth: scaleWithText(20) },
}));

export default TranscriptLine;

import { createStylesHook } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Chip = ({ title, icon, isChecked, ...touchableProps }) => {
  const styles = useStyles();
  const color = isChecked ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={title}
      isChecked={isChecked}
      style={[styles.chip, isChecked && styles.checked]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="small" color={color} style={commonStyles.shrink}>
        {title}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

export default Chip;

import { createStylesHook } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is primary, secondary or destructive. */
const Button = ({ title, icon, variant = 'primary', style, ...touchableProps }) => {
  const styles = useStyles();
  const color = variant === 'secondary' ? 'primary' : 'onPrimary';
  return (
    <Touchable label={title} style={[styles.button, styles[variant], style]} {...touchableProps}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 10,
    borderWidth: 2,
    outlineOffset: 2,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { borderColor: colors.primary },
  destructive: { backgroundColor: colors.error, borderColor: colors.error },
  title: { flexShrink: 1, textAlign: 'center' },
}));

export default Button;

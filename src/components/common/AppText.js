import { Text } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { MAX_FONT_SCALES, typography } from '../../styles/typography';

/** `variant` is a key of typography, and `color` a theme token. */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
};

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [
      token,
      { color, maxWidth: '100%', minWidth: 0 },
    ]),
  ),
);

export default AppText;

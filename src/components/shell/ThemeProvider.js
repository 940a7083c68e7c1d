import { useColorScheme } from 'react-native';
import { ThemeContext } from '../../hooks/useTheme';
import { THEMES } from '../../styles/theme';

const ThemeProvider = ({ children }) => {
  const colors = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={colors}>{children}</ThemeContext>;
};

export default ThemeProvider;

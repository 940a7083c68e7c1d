import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import ICON_PATHS from '../../constants/icons';
import { useColors } from '../../hooks/useTheme';

const Icon = ({ name, size = 24, color = 'text' }) => {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.icon} aria-hidden>
      <Path d={ICON_PATHS[name]} fill={colors[color]} />
    </Svg>
  );
};

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

export default memo(Icon);

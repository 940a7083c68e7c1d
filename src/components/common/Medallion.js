import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import Icon from './Icon';

const Medallion = ({ icon, tone, size = 80 }) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.medallion,
        {
          width: size,
          height: size,
          borderColor: colors[tone],
          backgroundColor: colors[`${tone}Tint`],
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  medallion: { alignItems: 'center', justifyContent: 'center', borderRadius: 999, borderWidth: 3 },
});

export default Medallion;

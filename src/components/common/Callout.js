import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import AppText from './AppText';

/** `tone` is success, error, warning, info or neutral. */
const Callout = ({ tone, title, children }) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.callout,
        { backgroundColor: colors[`${tone}Tint`], borderLeftColor: colors[tone] },
      ]}
    >
      <AppText variant="label" color={tone}>
        {title}
      </AppText>
      <AppText variant="small">{children}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  callout: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 8,
    borderLeftWidth: 4,
  },
});

export default Callout;

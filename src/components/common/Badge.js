import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ icon, tone, title }) => {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={14} color={tone} />
      <AppText variant="captionStrong" color={tone} style={commonStyles.shrink}>
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 12,
  },
});

export default Badge;

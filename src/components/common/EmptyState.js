import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../styles/commonStyles';
import AppText from './AppText';
import Icon from './Icon';

/** `children` are the actions. */
const EmptyState = ({ icon, title, hint, children }) => (
  <View style={styles.container}>
    <Icon name={icon} size={64} color="borderStrong" />
    <AppText role="heading" aria-level={2} variant="heading" style={commonStyles.centeredText}>
      {title}
    </AppText>
    <AppText variant="small" color="textMuted" style={commonStyles.centeredText}>
      {hint}
    </AppText>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 16,
  },
  actions: { width: '100%', maxWidth: 320, gap: 12, marginTop: 8 },
});

export default EmptyState;

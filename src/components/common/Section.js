import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <AppText role="heading" aria-level={2} variant="label" color="accentText">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: 7, paddingTop: 3 } });

export default Section;

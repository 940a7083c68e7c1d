import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../styles/commonStyles';
import { scaleWithText } from '../../styles/typography';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const StatTile = ({ icon, value, caption }) => (
  <Card accessible role="group" aria-label={`${value} ${caption}`} style={styles.tile}>
    {icon && <Icon name={icon} size={28} color="accentText" />}
    <View style={[commonStyles.fill, styles.texts]}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: scaleWithText(86),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 11,
    paddingVertical: 9,
  },
  texts: { alignSelf: 'flex-start' },
});

export default StatTile;

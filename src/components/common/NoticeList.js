import { View } from 'react-native';
import { NOTICES } from '../../constants/notices';
import { commonStyles } from '../../styles/commonStyles';
import AppText from './AppText';
import Card from './Card';

const NoticeList = () => (
  <Card style={commonStyles.stack}>
    {NOTICES.map(({ title, text }, index) => (
      <View key={title}>
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
        >{`${index + 1}. ${title}`}</AppText>
        <AppText variant="small">{text}</AppText>
      </View>
    ))}
  </Card>
);

export default NoticeList;

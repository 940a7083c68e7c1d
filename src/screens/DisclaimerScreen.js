import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Medallion from '../components/common/Medallion';
import NoticeList from '../components/common/NoticeList';
import Screen from '../components/common/Screen';
import { APP_NAME } from '../constants/notices';
import { useActions } from '../hooks/useAppStore';
import { commonStyles } from '../styles/commonStyles';

const DisclaimerScreen = () => {
  const { acceptDisclaimer } = useActions();
  return (
    <Screen title={APP_NAME} footer={<Button title="Continue" onPress={acceptDisclaimer} />}>
      <View style={styles.introduction}>
        <Medallion icon="gavel" tone="warning" />
        <AppText role="heading" aria-level={2} variant="title">
          Before you rise
        </AppText>
        <AppText color="textMuted" style={commonStyles.centeredText}>
          Hear the problem, object in time, and know when to stay seated.
        </AppText>
      </View>
      <NoticeList />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 6, paddingVertical: 10 },
});

export default DisclaimerScreen;

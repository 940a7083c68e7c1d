import appConfig from '../../app.json';
import AppText from '../components/common/AppText';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import NoticeList from '../components/common/NoticeList';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import { APP_NAME, LICENSES } from '../constants/notices';

const AboutScreen = ({ navigation }) => (
  <Screen title="About" onBack={navigation.goBack}>
    <AppText variant="cardTitle">{`${APP_NAME}, version ${appConfig.expo.version}`}</AppText>
    <NoticeList />
    <Section title="Licenses">
      <ListCard>
        {LICENSES.map(({ name, license }) => (
          <ListRow key={license} title={license} detail={name} />
        ))}
      </ListCard>
    </Section>
  </Screen>
);

export default AboutScreen;

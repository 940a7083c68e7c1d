import AboutScreen from '../screens/AboutScreen';
import BenchCardScreen from '../screens/BenchCardScreen';
import BenchEntryScreen from '../screens/BenchEntryScreen';
import CourtroomScreen from '../screens/CourtroomScreen';
import DocketScreen from '../screens/DocketScreen';
import GroundDetailScreen from '../screens/GroundDetailScreen';
import HearingsScreen from '../screens/HearingsScreen';
import HistoryScreen from '../screens/HistoryScreen';
import MakingRecordScreen from '../screens/MakingRecordScreen';
import ProgressScreen from '../screens/ProgressScreen';
import RoundSummaryScreen from '../screens/RoundSummaryScreen';
import SettingsScreen from '../screens/SettingsScreen';

/** Every screen that the first screen does not need, by route name. */
export const DEFERRED_SCREENS = {
  About: AboutScreen,
  BenchCard: BenchCardScreen,
  BenchEntry: BenchEntryScreen,
  Courtroom: CourtroomScreen,
  Docket: DocketScreen,
  GroundDetail: GroundDetailScreen,
  Hearings: HearingsScreen,
  History: HistoryScreen,
  MakingRecord: MakingRecordScreen,
  Progress: ProgressScreen,
  RoundSummary: RoundSummaryScreen,
  Settings: SettingsScreen,
};

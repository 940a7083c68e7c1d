import { useActions, useAppStore } from './useAppStore';
import { useNavigation } from './useScreenContext';

const selectHasUnansweredRecallItem = ({ openRound, player }) =>
  openRound?.mode === 'recall' && player?.phase !== 'ruling';

/** The only way into the bench card, which is closed while a Free recall item is unanswered. */
export const useBenchNavigation = () => {
  const navigation = useNavigation();
  const isLocked = useAppStore(selectHasUnansweredRecallItem);
  const { showDialog } = useActions();

  const openScreen = (screenName, params) => {
    if (!isLocked) navigation.navigate(screenName, params);
    else
      showDialog({
        title: 'No bench card in Free recall',
        message: 'Answer the open Free recall item, or end that round, to open the bench card.',
      });
  };

  return {
    benchCardAction: {
      icon: 'benchCard',
      label: 'Bench card',
      onPress: () => openScreen('BenchCard'),
    },
    openBenchEntry: (groundId, conceptId) => openScreen('BenchEntry', { groundId, conceptId }),
  };
};

import { memo, useRef } from 'react';
import { Platform, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { useRoundDeletion } from '../../hooks/useRoundDeletion';
import { createStylesHook } from '../../hooks/useTheme';
import { commonStyles, SCREEN_PADDING } from '../../styles/commonStyles';
import Icon from '../common/Icon';
import RoundRow from './RoundRow';

const DELETE_SWIPE_DISTANCE = 80;

/** A virtualized list of rounds. Swiping a row left offers to delete it, like its button. */
const RoundList = ({ rounds }) => {
  const styles = useStyles();
  // With a mouse, the end of a drag is also a click on the row.
  const isSwipingRef = useRef(false);
  const confirmDeletion = useRoundDeletion();

  const finishSwipe = (roundId, { translateX }) => {
    setTimeout(() => {
      isSwipingRef.current = false;
    });
    if (translateX < -DELETE_SWIPE_DISTANCE) confirmDeletion(roundId);
  };

  return (
    <SwipeListView
      data={rounds}
      keyExtractor={(round) => round.id}
      contentContainerStyle={[commonStyles.column, styles.content]}
      swipeRowStyle={styles.row}
      initialNumToRender={11}
      windowSize={5}
      maxToRenderPerBatch={5}
      disableRightSwipe
      closeOnRowPress={false}
      recalculateHiddenLayout
      useNativeDriver={false}
      swipeGestureBegan={() => {
        isSwipingRef.current = Platform.OS === 'web';
      }}
      // A scroll cancels a swipe without swipeGestureEnded.
      onScroll={() => {
        isSwipingRef.current = false;
      }}
      swipeGestureEnded={finishSwipe}
      renderItem={({ item }) => <RoundRow round={item} isSwipingRef={isSwipingRef} />}
      renderHiddenItem={() => (
        <View style={styles.deleteBackground}>
          <Icon name="delete" color="error" />
        </View>
      )}
    />
  );
};

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
  // touchAction keeps a browser from taking a sideways swipe as its own Back gesture.
  row: { marginBottom: 8, ...Platform.select({ web: { touchAction: 'pan-y' } }) },
  deleteBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    borderRadius: 12,
    backgroundColor: colors.errorTint,
  },
}));

export default memo(RoundList);

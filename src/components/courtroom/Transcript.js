import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SCROLL_REGION_PROPS } from '../../utils/focus';
import Card from '../common/Card';
import Touchable from '../common/Touchable';
import RevealedLine from './RevealedLine';

// The window height that the header, the buttons and a few lines need.
const RESERVED_HEIGHT = 400;
const MAX_PINNED_HEIGHT = 260;

/**
 * The revealed lines, scrolled to the start of the newest. `briefing` is pinned above them, unless
 * it would crowd them out; then it scrolls with them. A tap on the lines calls `onPress`.
 */
const Transcript = ({ briefing, lines, isLastLineCurrent, isTapRepeatable, onPress }) => {
  const scrollRef = useRef(null);
  const lastLineTopRef = useRef(0);
  const [briefingHeight, setBriefingHeight] = useState(0);
  const isPinned =
    briefingHeight <= Math.min(MAX_PINNED_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);

  const scrollToLastLine = () =>
    scrollRef.current?.scrollTo({ y: lastLineTopRef.current, animated: false });

  const handleLineLayout = (index, { nativeEvent }) => {
    if (index < lines.length - 1) return;
    lastLineTopRef.current = nativeEvent.layout.y;
    scrollToLastLine();
  };

  const measuredBriefing = (
    <View onLayout={({ nativeEvent }) => setBriefingHeight(nativeEvent.layout.height)}>
      {briefing}
    </View>
  );

  return (
    <>
      {isPinned && measuredBriefing}
      <Card style={styles.card}>
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={styles.content}
          onContentSizeChange={scrollToLastLine}
          {...SCROLL_REGION_PROPS}
        >
          <Touchable
            role="none"
            isRepeatable={isTapRepeatable}
            accessible={false}
            tabIndex={-1}
            testID="transcript"
            style={[styles.lines, isPinned && styles.paddedLines]}
            onPress={onPress}
          >
            {!isPinned && measuredBriefing}
            {lines.map((line, index) => (
              <View key={line.key} onLayout={(event) => handleLineLayout(index, event)}>
                <RevealedLine
                  speaker={line.speaker}
                  label={line.label}
                  text={line.text}
                  isCurrent={isLastLineCurrent && index === lines.length - 1}
                />
              </View>
            ))}
          </Touchable>
        </ScrollView>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1 },
  lines: { flexGrow: 1, paddingBottom: 8, userSelect: 'none' },
  paddedLines: { paddingTop: 8 },
});

export default Transcript;

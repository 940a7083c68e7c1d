import { StyleSheet } from 'react-native';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { commonStyles } from '../../styles/commonStyles';
import { scaleWithText } from '../../styles/typography';
import AppText from '../common/AppText';
import Button from '../common/Button';
import FocusRegion from '../common/FocusRegion';
import TrialRing from './TrialRing';

const CallButton = (props) => <Button style={styles.button} {...props} />;

const HearingButtons = ({ phase }) => {
  const isManualPace = useAppStore((state) => state.settings.hearingPace === 'manual');
  const { finishLine, raiseObjection } = useActions();
  if (phase === 'briefing') return <CallButton title="Begin" icon="play" onPress={finishLine} />;
  return (
    <>
      {isManualPace && <CallButton title="Next line" variant="secondary" onPress={finishLine} />}
      <CallButton title="Object" icon="object" onPress={raiseObjection} />
    </>
  );
};

const DrillButtons = ({ rules: { input, timing }, player: { phase, itemIndex } }) => {
  const { raiseObjection, withholdObjection } = useActions();
  const isDisabled = phase === 'revealing';
  const ring = timing === 'timed' && <TrialRing key={itemIndex} isRunning={phase === 'deciding'} />;
  if (input === 'response')
    return (
      <CallButton title="Respond" icon="respond" isDisabled={isDisabled} onPress={raiseObjection} />
    );
  if (input === 'none') {
    return (
      <>
        {ring}
        <AppText variant="small" style={commonStyles.fill}>
          Call it aloud. No attempts are recorded.
        </AppText>
      </>
    );
  }
  return (
    <>
      <CallButton
        title="No objection"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={withholdObjection}
      />
      {ring}
      <CallButton title="Object" icon="object" isDisabled={isDisabled} onPress={raiseObjection} />
    </>
  );
};

const CallButtons = ({ rules, player }) => (
  <FocusRegion focusKey={player.phase} style={[commonStyles.row, commonStyles.wrapRow]}>
    {rules.timing === 'live' ? (
      <HearingButtons phase={player.phase} />
    ) : (
      <DrillButtons rules={rules} player={player} />
    )}
  </FocusRegion>
);

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: scaleWithText(84), minHeight: 60 },
});

export default CallButtons;

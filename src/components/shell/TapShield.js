import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions, useAppStore } from '../../hooks/useAppStore';

const DOUBLE_TAP_MS = 350;
const SHIELD_RADIUS = 24;

const claimTouch = () => true;

// In a browser, the absorbed click must not take focus from a field that has just opened.
const keepFocus = (event) => event.preventDefault();

/** An invisible view that absorbs the second tap of a double tap, or a tap at the deadline. */
const TapShield = () => {
  const tapShield = useAppStore((state) => state.tapShield);
  const { removeTapShield } = useActions();

  useEffect(() => {
    if (!tapShield) return undefined;
    const timer = setTimeout(removeTapShield, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tapShield, removeTapShield]);

  if (!tapShield) return null;
  const { point } = tapShield;
  const style = point
    ? [styles.spot, { left: point.x - SHIELD_RADIUS, top: point.y - SHIELD_RADIUS }]
    : StyleSheet.absoluteFill;
  return (
    <View
      collapsable={false}
      style={style}
      onStartShouldSetResponder={claimTouch}
      onMouseDown={keepFocus}
    />
  );
};

const styles = StyleSheet.create({
  spot: { position: 'absolute', width: SHIELD_RADIUS * 2, height: SHIELD_RADIUS * 2 },
});

export default TapShield;

import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** In a browser, calls `handlersByKey[key]` for a lower-cased `KeyboardEvent.key`. */
export const useKeyboardShortcuts = (handlersByKey, isEnabled) => {
  const handleKeyDown = useEffectEvent((event) => {
    const handleKey = handlersByKey[event.key?.toLowerCase()];
    const isTyping = event.target.tagName === 'INPUT' && event.key !== 'Escape';
    const isModified = event.ctrlKey || event.metaKey || event.altKey;
    if (!handleKey || isTyping || isModified || event.repeat || event.defaultPrevented) return;
    event.preventDefault();
    handleKey();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return undefined;
    const listener = (event) => handleKeyDown(event);
    // Text inputs stop the propagation of key events, so this listens in the capture phase.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isEnabled]);
};

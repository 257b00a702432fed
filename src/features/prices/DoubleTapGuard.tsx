import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The longest interval between the two taps of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/** Blocks touches on a route that has just opened, so that the double tap that opened it cannot dismiss it. */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isActive && (
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.guard]}
      />
    )
  );
}

// An inline react-native-modal has zIndex 2.
const styles = StyleSheet.create({ guard: { zIndex: 3 } });

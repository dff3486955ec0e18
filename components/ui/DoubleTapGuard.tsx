import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Ignores touches just after it mounts. A button that appears under the finger must not take the
 * second half of a double tap, as Pause would after Start.
 */
export function DoubleTapGuard(viewProps: ViewProps) {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);
  return <View {...viewProps} style={[viewProps.style, !isArmed && styles.inert]} />;
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });

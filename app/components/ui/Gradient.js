import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { glow, gradients } from '../../styles/theme';

const START = { x: 0, y: 0 };
const ACROSS = { x: 1, y: 0 };
const DIAGONAL = { x: 1, y: 1 };

export function Gradient({ diagonal, ...props }) {
  return <LinearGradient start={START} end={diagonal ? DIAGONAL : ACROSS} {...props} />;
}

export function GlowLine({ height = 2 }) {
  return <Gradient colors={gradients.line} style={[styles.line, { height }]} />;
}

const styles = StyleSheet.create({ line: { boxShadow: glow.line, zIndex: 1 } });

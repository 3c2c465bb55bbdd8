import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { colors, space } from '../../styles/theme';

/** Filled when ticked, so that it reads at arm's length and in sunlight. */
export const TickBox = ({ ticked }) =>
  ticked ? (
    <SquareCheck size={space.xl} color={colors.onBright} fill={colors.success} />
  ) : (
    <Square size={space.xl} color={colors.muted} />
  );

import { useWindowDimensions } from 'react-native';
import { growth } from '../../styles/theme';

const USUAL_NEED = 290;

/** How much larger than usual the person has made running text. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, growth.of('body'));

/** Whether the window, measured in the person's size of text, is narrower than a row `needs`. */
export function useIsNarrow(needs = USUAL_NEED) {
  const { width } = useWindowDimensions();
  return width / useTextScale() < needs;
}

/** A picture beside text, which gives up its place where the words need it. */
export const HiddenWhenNarrow = ({ needs, children }) => (useIsNarrow(needs) ? null : children);

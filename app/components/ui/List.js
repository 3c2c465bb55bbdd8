import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A browser reports a row's size a moment late, to the handler that the row had then. FlashList
 * throws if the list has since grown too short for that row's old place.
 */
function Cell({ onLayout, index: _index, ...props }) {
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = null);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

/** A list that draws only the rows in sight. */
export const List = (props) => <FlashList CellRendererComponent={Cell} {...props} />;

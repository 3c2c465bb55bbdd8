import { useLayoutEffect, useRef } from 'react';

/** Props that keep a multiline field as high as its `text`. Older Safari lacks `field-sizing`. */
export function useGrowingField(text) {
  const ref = useRef(null);

  function fit() {
    const field = ref.current;
    if (!field) return;
    // `scrollHeight` is never less than the field's own height, and leaves out its border.
    field.style.height = '0';
    field.style.height = `${field.scrollHeight + field.offsetHeight - field.clientHeight}px`;
  }

  useLayoutEffect(fit, [text]);
  return { ref, onLayout: fit };
}

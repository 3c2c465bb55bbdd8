/** A phone's multiline field grows by itself: see the twin. */
export function useGrowingField() {}

import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that is given `onLayout`. It is the window's size until the first layout. */
export function useLayoutSize(): { size: Size; onLayout: (event: LayoutChangeEvent) => void } {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: windowSize.width, height: windowSize.height });
  return { size, onLayout: ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }) };
}

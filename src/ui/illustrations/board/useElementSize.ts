import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './layout/geometry';

/** Returns an element's size, which is 0 × 0 until its first layout, and its `onLayout` handler. */
export function useElementSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // An element of a hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout);
  }

  return [size, handleLayout];
}

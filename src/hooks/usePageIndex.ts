import { useState } from 'react';

/** An index that stops at both ends of `pageCount` pages. */
export function usePageIndex(initialIndex: number, pageCount: number): [number, (step: 1 | -1) => void] {
  const [index, setIndex] = useState(initialIndex);
  return [index, step => setIndex(currentIndex => Math.max(0, Math.min(pageCount - 1, currentIndex + step)))];
}

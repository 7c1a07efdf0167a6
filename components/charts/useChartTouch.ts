import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

export interface Spot {
  x: number;
  y: number;
}

/** A finger that has moved this far is sliding along the chart, or scrolling past it. */
const SLIDE = 8;

/**
 * A finger or pointer on a chart picks out the mark beneath it, and a tap opens that mark.
 * `indexAt` gives the index of the mark at a spot, or -1.
 */
export function useChartTouch<Mark>(
  marks: readonly Mark[],
  indexAt: (spot: Spot) => number,
  onOpen: (mark: Mark) => void,
) {
  const [index, setIndex] = useState(-1);
  const show = (spot: Spot) => setIndex(indexAt(spot));
  const hide = () => setIndex(-1);
  const open = (spot: Spot, isTap: boolean) => {
    const mark = marks[indexAt(spot)];
    if (isTap && mark) onOpen(mark);
  };

  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLIDE, SLIDE])
    .failOffsetY([-SLIDE, SLIDE])
    .onBegin(show)
    .onUpdate(show)
    .onFinalize(hide);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SLIDE).onEnd(open);
  const hover = Gesture.Hover().runOnJS(true).onBegin(show).onUpdate(show).onFinalize(hide);

  return { gesture: Gesture.Simultaneous(hover, Gesture.Race(slide, tap)), touched: marks[index] };
}

import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useCallback, useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps} from 'react-native';

/** Within this distance of the end, scrolling down resumes following. */
const END_DISTANCE = 32;
/** Scroll offsets and content sizes are rounded to pixels independently. */
const ROUNDING_TOLERANCE = 2;

interface ScrollMetrics {
  offset: number;
  contentHeight: number;
  viewportHeight: number;
}

interface AutoScroll<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  listProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>;
  isAwayFromEnd: boolean;
  startFollowing: () => void;
  stopFollowing: () => void;
}

const INITIAL_METRICS: ScrollMetrics = {offset: 0, contentHeight: 0, viewportHeight: 0};

function getMaxOffset({contentHeight, viewportHeight}: ScrollMetrics): number {
  return Math.max(0, contentHeight - viewportHeight);
}

function getEndDistance(metrics: ScrollMetrics): number {
  // The offset is negative while iOS bounces at the start.
  return getMaxOffset(metrics) - Math.max(0, metrics.offset);
}

/** The offset also decreases, without the user, when the content shrinks or the keyboard closes. */
function hasUserScrolledUp(previous: ScrollMetrics, current: ScrollMetrics): boolean {
  return (
    current.offset < previous.offset &&
    getMaxOffset(current) >= getMaxOffset(previous) &&
    getEndDistance(current) > ROUNDING_TOLERANCE
  );
}

function hasScrolledToEnd(previous: ScrollMetrics, current: ScrollMetrics): boolean {
  return current.offset > previous.offset && getEndDistance(current) <= END_DISTANCE;
}

/**
 * Keeps a list at its end while its content grows or the keyboard opens, until the user scrolls up.
 * FlashList's autoscrollToBottomThreshold would instead pull a user back who is within the threshold.
 */
export function useAutoScroll<Item>(startsAtEnd: boolean, isEndLoaded: boolean): AutoScroll<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isFollowing = useRef(startsAtEnd);
  const metrics = useRef(INITIAL_METRICS);
  const metricsAtLastScroll = useRef(INITIAL_METRICS);
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);

  const scrollToEndIfFollowing = useCallback(() => {
    if (isFollowing.current) {
      // FlashList's own scrollToEnd is deferred, so it could undo a scroll that the user has begun since.
      listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false});
    }
  }, []);

  const startFollowing = useCallback(() => {
    isFollowing.current = true;
    setIsAwayFromEnd(false);
    scrollToEndIfFollowing();
  }, [scrollToEndIfFollowing]);

  const stopFollowing = useCallback(() => {
    isFollowing.current = false;
  }, []);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metrics.current = {...metrics.current, ...changes};
    setIsAwayFromEnd(!isFollowing.current && getEndDistance(metrics.current) > END_DISTANCE);
  }

  function handleResize(changes: Partial<ScrollMetrics>): void {
    updateMetrics(changes);
    scrollToEndIfFollowing();
    // Android runs a frame's scroll commands before it mounts that frame's layout.
    requestAnimationFrame(scrollToEndIfFollowing);
  }

  function handleScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>): void {
    const current = {
      offset: nativeEvent.contentOffset.y,
      contentHeight: nativeEvent.contentSize.height,
      viewportHeight: nativeEvent.layoutMeasurement.height,
    };
    if (hasUserScrolledUp(metricsAtLastScroll.current, current)) {
      isFollowing.current = false;
    } else if (isEndLoaded && hasScrolledToEnd(metricsAtLastScroll.current, current)) {
      isFollowing.current = true;
    }
    metricsAtLastScroll.current = current;
    updateMetrics(current);
  }

  return {
    listRef,
    listProps: {
      onScroll: handleScroll,
      onLayout: ({nativeEvent}) => handleResize({viewportHeight: nativeEvent.layout.height}),
      onContentSizeChange: (_width, contentHeight) => handleResize({contentHeight}),
    },
    isAwayFromEnd,
    startFollowing,
    stopFollowing,
  };
}

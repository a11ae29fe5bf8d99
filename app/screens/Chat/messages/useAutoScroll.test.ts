import {act, renderHook} from '@testing-library/react-native';
import {useAutoScroll} from './useAutoScroll';

jest.useFakeTimers();

const VIEWPORT_HEIGHT = 500;

/** The scroll view's contentHeight is the mounted one, which a layout event precedes on Android. */
function renderListAtEnd() {
  const scrollView = {
    contentHeight: 1000,
    offset: 500,
    scrollToEnd() {
      this.offset = this.contentHeight - VIEWPORT_HEIGHT;
    },
  };
  const {listRef, listProps} = renderHook(() => useAutoScroll(true, true)).result.current;
  listRef.current = {getNativeScrollRef: () => scrollView};

  function scrollTo(offset) {
    scrollView.offset = offset;
    const nativeEvent = {
      contentOffset: {y: offset},
      contentSize: {height: scrollView.contentHeight},
      layoutMeasurement: {height: VIEWPORT_HEIGHT},
    };
    act(() => listProps.onScroll({nativeEvent}));
  }

  function resizeContent(height) {
    act(() => listProps.onContentSizeChange(400, height));
    scrollView.contentHeight = height;
  }

  scrollTo(500);
  return {scrollView, scrollTo, resizeContent};
}

test('follows content that is mounted after its layout event', () => {
  const {scrollView, resizeContent} = renderListAtEnd();

  resizeContent(1200);
  act(() => jest.runOnlyPendingTimers());

  expect(scrollView.offset).toBe(700);
});

test('keeps the offset of a user who scrolls up as the content grows', () => {
  const {scrollView, scrollTo, resizeContent} = renderListAtEnd();

  resizeContent(1200);
  scrollTo(400);
  act(() => jest.runOnlyPendingTimers());

  expect(scrollView.offset).toBe(400);
});

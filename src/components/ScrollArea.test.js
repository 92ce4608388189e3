import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollArea } from './ScrollArea.js';
import { Text } from './Text.js';

const VIEWPORT_HEIGHT_PX = 400;

function renderScrollArea(contentHeightPx) {
  render(
    <ScrollArea>
      <Text>Content</Text>
    </ScrollArea>,
  );
  const scrollView = screen.getByText('Content').parent.parent;
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT_PX } } });
  fireEvent(scrollView, 'contentSizeChange', 320, contentHeightPx);
  return scrollView;
}

test('content that fits has no cue', () => {
  renderScrollArea(VIEWPORT_HEIGHT_PX);
  expect(screen.queryByTestId('overflow-cue')).toBeNull();
});

test('content below the edge has a cue', () => {
  renderScrollArea(VIEWPORT_HEIGHT_PX + 200);
  expect(screen.getByTestId('overflow-cue')).toBeOnTheScreen();
});

test('scrolling to the end removes the cue', () => {
  const scrollView = renderScrollArea(VIEWPORT_HEIGHT_PX + 200);
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 200 } } });
  expect(screen.queryByTestId('overflow-cue')).toBeNull();
});

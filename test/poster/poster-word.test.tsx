import { fireEvent, render, screen } from '@testing-library/react-native';

import { PosterWord } from '@/features/poster/poster-word';

const AVAILABLE_WIDTH = 300;

function reportWidths(word: string, textWidth: number) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: AVAILABLE_WIDTH } } });
  fireEvent(screen.getByText(word), 'layout', { nativeEvent: { layout: { width: textWidth } } });
}

test('keeps the full size for a word that fits', () => {
  render(<PosterWord word="Walk" fontSize={72} />);

  reportWidths('Walk', 180);

  expect(screen.getByText('Walk')).toHaveStyle({ fontSize: 72 });
});

test('shrinks a word of 12 em to the available width', () => {
  render(<PosterWord word="WWWWWWWWWWWW" fontSize={72} />);

  reportWidths('WWWWWWWWWWWW', 12 * 72);

  expect(screen.getByText('WWWWWWWWWWWW')).toHaveStyle({ fontSize: 25 });
});

test('grows again when the word becomes shorter', () => {
  render(<PosterWord word="WWWWWWWWWWWW" fontSize={72} />);
  reportWidths('WWWWWWWWWWWW', 12 * 72);

  screen.rerender(<PosterWord word="W" fontSize={72} />);
  reportWidths('W', 25);

  expect(screen.getByText('W')).toHaveStyle({ fontSize: 72 });
});

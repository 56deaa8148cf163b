import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { Text } from '../components/common/Text';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 2],
  [1.3, 2],
  [2, 4],
])('at a text size of %s, text that is cut short gets %s lines', (scale, lines) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
  render(<Text numberOfLines={2}>Acme Tools</Text>);
  expect(screen.getByText('Acme Tools')).toHaveProp('numberOfLines', lines);
});

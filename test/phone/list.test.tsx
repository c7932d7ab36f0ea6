import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { List } from '@/components/ui/List';

const listOf = data => (
  <List<string> data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('a size that is reported after its row has gone is ignored', () => {
  jest.useFakeTimers();
  render(listOf(['first', 'second', 'third']));
  let cell = screen.getByText('third');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const { onLayout } = cell.props;

  screen.rerender(listOf(['first']));
  act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 40 } } }));

  expect(screen.getByText('first')).toBeOnTheScreen();
});

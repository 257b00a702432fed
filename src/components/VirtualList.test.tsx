import { render, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { Text } from './Text';
import { VirtualList } from './VirtualList';

function DishList({ dishNames }: { dishNames: string[] }) {
  return (
    <VirtualList
      data={dishNames}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

/** Returns the nearest ancestor of `element` that receives layout events. */
function findCell(element: ReactTestInstance): ReactTestInstance {
  return element.props.onLayout ? element : findCell(element.parent!);
}

test('ignores a layout event that arrives after its row was removed', () => {
  render(<DishList dishNames={['Pho', 'Dosa']} />);
  const { onLayout } = findCell(screen.getByText('Dosa')).props;

  screen.rerender(<DishList dishNames={['Pho']} />);

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 50 } } }),
  ).not.toThrow();
});

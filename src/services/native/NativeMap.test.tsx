import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import type { MapProps } from '../map';
import { NativeMap } from './NativeMap';

const mockCamera = { fitToCoordinates: jest.fn(), animateCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const React = jest.requireActual('react');
  function MapView({ ref, ...props }: { ref: unknown }) {
    React.useImperativeHandle(ref, () => mockCamera);
    return React.createElement('MapView', { testID: 'map', ...props });
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});

const PINS = [
  { id: 'a', lat: 30.2, lng: -97.8, accessibilityLabel: '1. Doña Luz' },
  { id: 'b', lat: 30.3, lng: -97.7, accessibilityLabel: '2. El Comal' },
];

function TestMap(props: Partial<MapProps>) {
  return (
    <NativeMap
      pins={PINS}
      renderPin={(_pin, index) => <Text>{index + 1}</Text>}
      isInteractive
      {...props}
    />
  );
}

function renderReadyMap(props: Partial<MapProps> = {}) {
  render(<TestMap {...props} />);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  fireEvent(screen.getByTestId('map'), 'layout');
}

beforeEach(() => jest.clearAllMocks());

test.each(['mapReady', 'layout'])(
  'does not move the camera after %s alone',
  eventName => {
    render(<TestMap selectedPinId="a" />);

    fireEvent(screen.getByTestId('map'), eventName);

    expect(mockCamera.fitToCoordinates).not.toHaveBeenCalled();
    expect(mockCamera.animateCamera).not.toHaveBeenCalled();
  },
);

test('fits the pins once the map is ready and laid out', () => {
  renderReadyMap();

  expect(mockCamera.fitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: 30.2, longitude: -97.8 },
    { latitude: 30.3, longitude: -97.7 },
  ]);
});

test('keeps the camera when a refetch returns the same coordinates', () => {
  renderReadyMap();

  screen.rerender(<TestMap pins={PINS.map(pin => ({ ...pin }))} />);

  expect(mockCamera.fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('shows the streets around a single pin', () => {
  renderReadyMap({ pins: PINS.slice(0, 1) });

  const [southWest, northEast] = mockCamera.fitToCoordinates.mock.lastCall[0];
  expect(northEast.latitude - southWest.latitude).toBeCloseTo(0.004);
});

test('centers the selected pin', () => {
  renderReadyMap();

  screen.rerender(<TestMap selectedPinId="b" />);

  expect(mockCamera.animateCamera).toHaveBeenCalledWith({
    center: { latitude: 30.3, longitude: -97.7 },
  });
});

test('reports a pressed pin', () => {
  const onPinPress = jest.fn();
  renderReadyMap({ onPinPress });

  fireEvent.press(screen.getByLabelText('2. El Comal'));

  expect(onPinPress).toHaveBeenCalledWith('b');
});

test('stops redrawing a pin after its layout', () => {
  renderReadyMap();

  fireEvent(screen.getByText('1'), 'layout');

  expect(screen.getByLabelText('1. Doña Luz')).toHaveProp(
    'tracksViewChanges',
    false,
  );
});

test('mounts no map without pins', () => {
  render(<TestMap pins={[]} />);

  expect(screen.queryByTestId('map')).toBeNull();
});

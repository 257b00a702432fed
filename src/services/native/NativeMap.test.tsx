import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text, useColorScheme } from 'react-native';
import { dispatchCommand } from '../../test/nativeModules';
import { darkMapStyle, ThemeProvider } from '../../theme';
import type { MapProps } from '../map';
import { NativeMap } from './NativeMap';

let mockIsFocused = true;

jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => mockIsFocused,
}));

/** Returns the first argument of each `commandName` command, which the library sends as JSON. */
function listCommands(commandName: string) {
  return dispatchCommand.mock.calls
    .filter(([, name]) => name === commandName)
    .map(([, , [json]]) => JSON.parse(json));
}

function queryMapView() {
  return screen.UNSAFE_root.findAll(
    node => String(node.type) === 'RNMapsMapView',
  )[0];
}

const PINS = [
  { id: 'a', lat: 30.2, lng: -97.8, accessibilityLabel: '1. Doña Luz' },
  { id: 'b', lat: 30.3, lng: -97.7, accessibilityLabel: '2. El Comal' },
];

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 400, height: 400 } } };

function TestMap(props: Partial<MapProps>) {
  return (
    <NativeMap
      pins={PINS}
      renderPin={(_pin, index) => <Text>{index + 1}</Text>}
      pinSize={30}
      isInteractive
      {...props}
    />
  );
}

function renderReadyMap(props: Partial<MapProps> = {}) {
  render(<TestMap {...props} />, { wrapper: ThemeProvider });
  fireEvent(queryMapView()!, 'mapReady');
  fireEvent(queryMapView()!, 'layout', LAYOUT_EVENT);
}

beforeEach(() => {
  dispatchCommand.mockClear();
  mockIsFocused = true;
  jest.mocked(useColorScheme).mockReturnValue('light');
});

test.each(['mapReady', 'layout'])(
  'does not move the camera after %s alone',
  eventName => {
    render(<TestMap selectedPinId="a" />);

    fireEvent(queryMapView()!, eventName, LAYOUT_EVENT);

    expect(dispatchCommand).not.toHaveBeenCalled();
  },
);

test('fits the pins once the map is ready and laid out', () => {
  renderReadyMap();

  expect(listCommands('fitToCoordinates')[0]).toEqual([
    { latitude: 30.2, longitude: -97.8 },
    { latitude: 30.3, longitude: -97.7 },
  ]);
});

test('keeps the camera when a refetch returns the same coordinates', () => {
  renderReadyMap();

  screen.rerender(<TestMap pins={PINS.map(pin => ({ ...pin }))} />);

  expect(listCommands('fitToCoordinates')).toHaveLength(1);
});

test('shows the streets around a single pin', () => {
  renderReadyMap({ pins: PINS.slice(0, 1) });

  const [southWest, northEast] = listCommands('fitToCoordinates')[0];
  expect(northEast.latitude - southWest.latitude).toBeCloseTo(0.004);
});

test('centers the selected pin', () => {
  renderReadyMap();

  screen.rerender(<TestMap selectedPinId="b" />);

  expect(listCommands('animateCamera')).toContainEqual({
    center: { latitude: 30.3, longitude: -97.7 },
  });
});

describe('two pins 10 m apart', () => {
  const neighbor = {
    id: 'c',
    lat: 30.2,
    lng: -97.7999,
    accessibilityLabel: '3. Rosa',
  };

  function getNeighborOffsetDegrees() {
    const { latitude, longitude } =
      screen.getByLabelText('3. Rosa').props.coordinate;
    return Math.hypot(latitude - neighbor.lat, longitude - neighbor.lng);
  }

  test('are separated on a map of the whole city', () => {
    renderReadyMap({ pins: [...PINS, neighbor] });

    // A point is about 0.0003 degrees at this scale.
    expect(getNeighborOffsetDegrees()).toBeGreaterThan(25 * 0.0003);
  });

  test('return to their coordinates when the map zooms in', () => {
    renderReadyMap({ pins: [...PINS, neighbor] });

    fireEvent(queryMapView()!, 'regionChangeComplete', {
      nativeEvent: { region: { longitudeDelta: 0.001 } },
    });

    expect(getNeighborOffsetDegrees()).toBeCloseTo(0, 8);
  });
});

test('reports a pressed pin', () => {
  const onPinPress = jest.fn();
  renderReadyMap({ onPinPress });

  fireEvent.press(screen.getByLabelText('2. El Comal'), { nativeEvent: {} });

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

  expect(queryMapView()).toBeUndefined();
});

function setFocus(isFocused: boolean) {
  mockIsFocused = isFocused;
  screen.rerender(<TestMap />);
}

test('unmounts a map that is hidden before it is ready', () => {
  render(<TestMap />);

  setFocus(false);

  expect(queryMapView()).toBeUndefined();
});

test('draws the pins when a map that was hidden before it was ready is shown again', () => {
  render(<TestMap />);
  setFocus(false);

  setFocus(true);
  fireEvent(queryMapView()!, 'mapReady');

  expect(screen.getByLabelText('1. Doña Luz')).toBeOnTheScreen();
});

test('keeps a ready map while it is hidden', () => {
  renderReadyMap();

  setFocus(false);

  expect(screen.getByLabelText('1. Doña Luz')).toBeOnTheScreen();
});

test('styles both Apple Maps and Google Maps for the dark theme', () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  renderReadyMap();

  expect(queryMapView()!.props).toMatchObject({
    userInterfaceStyle: 'dark',
    customMapStyleString: JSON.stringify(darkMapStyle),
  });
});

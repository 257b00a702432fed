import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { darkMapStyle, useTheme } from '../../theme';
import type { MapPin, MapProps } from '../map';
import { getBounds } from './mapBounds';
import { getFittedScale, separateMapPins } from './mapScale';

/** Half a pin and a margin, in points. The map adds it to `mapPadding`. */
const FIT_MARGIN = 28;
const FIT_PADDING = {
  top: FIT_MARGIN,
  right: FIT_MARGIN,
  bottom: FIT_MARGIN,
  left: FIT_MARGIN,
};
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface PinMarkerProps {
  pin: MapPin;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function PinMarker({ pin, isSelected, onPress, children }: PinMarkerProps) {
  // While it tracks changes, Android redraws the marker's bitmap continuously.
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={isSelected ? 1 : 0}
      tracksViewChanges={!hasLayout}
      accessibilityLabel={pin.accessibilityLabel}
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)}>
        {children}
      </View>
    </Marker>
  );
}

interface PinnedMapProps extends MapProps {
  isMapReady: boolean;
  onMapReady: () => void;
}

function PinnedMap({
  pins,
  renderPin,
  pinSize,
  selectedPinId,
  onPinPress,
  isInteractive,
  padding,
  isMapReady,
  onMapReady,
}: PinnedMapProps) {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [layout, setLayout] = useState<LayoutRectangle>();
  const [visibleDegrees, setVisibleDegrees] = useState<number>();
  // Android ignores a camera change before the map is ready, and throws before layout.
  const canMoveCamera = isMapReady && layout !== undefined;
  const bounds = getBounds(pins);
  const { south, north, west, east } = bounds;
  const mapPadding = { top: 0, right: 0, bottom: 0, left: 0, ...padding };
  const { lat, lng } = pins.find(pin => pin.id === selectedPinId) ?? {};

  useEffect(() => {
    if (canMoveCamera) {
      mapRef.current?.fitToCoordinates(
        [
          { latitude: south, longitude: west },
          { latitude: north, longitude: east },
        ],
        { edgePadding: FIT_PADDING, animated: false },
      );
    }
  }, [canMoveCamera, south, north, west, east]);

  useEffect(() => {
    if (canMoveCamera && lat !== undefined && lng !== undefined) {
      mapRef.current?.animateCamera({
        center: { latitude: lat, longitude: lng },
      });
    }
  }, [canMoveCamera, lat, lng]);

  const width = (layout?.width ?? 0) - mapPadding.left - mapPadding.right;
  const height = (layout?.height ?? 0) - mapPadding.top - mapPadding.bottom;
  // A static map keeps the fitted scale, and Android's lite mode reports no region.
  const scale =
    isInteractive && visibleDegrees
      ? width / visibleDegrees
      : getFittedScale(bounds, width - 2 * FIT_MARGIN, height - 2 * FIT_MARGIN);
  const separatedPins =
    scale > 0 ? separateMapPins(pins, pinSize, bounds, scale) : pins;

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      mapPadding={mapPadding}
      liteMode={!isInteractive}
      userInterfaceStyle={scheme}
      // Android ignores `userInterfaceStyle` when `liteMode` is given, even as false.
      customMapStyle={scheme === 'dark' ? darkMapStyle : undefined}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={onMapReady}
      onLayout={event => setLayout(event.nativeEvent.layout)}
      onRegionChangeComplete={region =>
        setVisibleDegrees(region.longitudeDelta)
      }
    >
      {separatedPins.map((pin, index) => {
        const isSelected = pin.id === selectedPinId;
        return (
          <PinMarker
            // A marker is drawn once, so a change of its look needs a new marker.
            key={`${pin.id}:${index}:${pinSize}:${isSelected}`}
            pin={pin}
            isSelected={isSelected}
            onPress={() => onPinPress?.(pin.id)}
          >
            {renderPin(pin, index, isSelected)}
          </PinMarker>
        );
      })}
    </MapView>
  );
}

/**
 * On Android, a map that leaves the window before it is ready never draws markers. So a map
 * that is not ready when its screen loses focus is unmounted until the screen regains it.
 */
function FocusAwareMap(props: MapProps) {
  const isFocused = useIsFocused();
  const [isMapReady, setIsMapReady] = useState(false);
  return isFocused || isMapReady ? (
    <PinnedMap
      {...props}
      isMapReady={isMapReady}
      onMapReady={() => setIsMapReady(true)}
    />
  ) : null;
}

/** Apple Maps on iOS and Google Maps on Android. With no pins there is no region to show. */
export function NativeMap(props: MapProps) {
  const { scheme } = useTheme();
  return (
    <View
      style={props.style}
      pointerEvents={props.isInteractive ? 'auto' : 'none'}
    >
      {/* Markers are drawn once, so another theme needs a new map. */}
      {props.pins.length > 0 && <FocusAwareMap key={scheme} {...props} />}
    </View>
  );
}

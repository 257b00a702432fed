import { useState } from 'react';
import { Pressable, StyleSheet, View, type Insets } from 'react-native';
import type { MapPin, MapProps } from '../src/services/map';
import { separatePins } from '../src/services/separatePins';
import { FakeMapBackdrop } from './FakeMapBackdrop';

interface Size {
  width: number;
  height: number;
}

const FIT_MARGIN = 26;
/** About 200 m, so that a single pin has a finite scale. */
const MIN_SPAN_DEGREES = 0.002;

/** Returns a function that centers and scales `pins` into the unpadded area, north up. */
function createProjection(
  pins: readonly MapPin[],
  size: Size,
  padding: Insets,
) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const width = size.width - left - right;
  const height = size.height - top - bottom;
  const latitudes = pins.map(pin => pin.lat);
  const longitudes = pins.map(pin => pin.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const centerLat = (south + north) / 2;
  const centerLng = (west + east) / 2;
  const longitudeScale = Math.cos((centerLat * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * FIT_MARGIN) /
      Math.max((east - west) * longitudeScale, MIN_SPAN_DEGREES),
    (height - 2 * FIT_MARGIN) / Math.max(north - south, MIN_SPAN_DEGREES),
  );

  return (pin: MapPin) => ({
    pin,
    x: left + width / 2 + (pin.lng - centerLng) * longitudeScale * scale,
    y: top + height / 2 - (pin.lat - centerLat) * scale,
  });
}

/** Positions pins by their coordinates on an invented backdrop. It does not pan or zoom. */
export function FakeMap({
  pins,
  renderPin,
  pinSize,
  selectedPinId,
  onPinPress,
  isInteractive,
  padding = {},
  style,
}: MapProps) {
  const [size, setSize] = useState<Size | null>(null);
  const points = size
    ? separatePins(pins.map(createProjection(pins, size, padding)), pinSize)
    : [];
  const PinTarget = isInteractive ? Pressable : View;

  return (
    <View
      style={[styles.map, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size && (
        <FakeMapBackdrop
          width={size.width}
          height={size.height}
          seed={pins.reduce((sum, pin) => sum + pin.lat + pin.lng, 0)}
        />
      )}
      {points.map(({ pin, x, y }, index) => {
        const isSelected = pin.id === selectedPinId;
        return (
          <PinTarget
            key={pin.id}
            style={[
              styles.pin,
              {
                left: x - pinSize / 2,
                top: y - pinSize / 2,
                width: pinSize,
                height: pinSize,
              },
              isSelected && styles.selectedPin,
            ]}
            {...(isInteractive && {
              role: 'button',
              'aria-label': pin.accessibilityLabel,
              'aria-pressed': isSelected,
              onPress: () => onPinPress?.(pin.id),
            })}
          >
            {renderPin(pin, index, isSelected)}
          </PinTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  pin: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPin: { zIndex: 1 },
});

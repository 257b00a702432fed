import { useId } from 'react';
import { useTheme } from '../src/theme';

interface FakeMapBackdropProps {
  width: number;
  height: number;
  /** Any number. Equal seeds draw equal maps. */
  seed: number;
}

const PALETTES = {
  light: {
    land: '#EEEDE7',
    block: '#E7E5DD',
    street: '#FFFFFF',
    park: '#CDE8C6',
    water: '#B5DAF0',
  },
  dark: {
    land: '#2B3138',
    block: '#30373F',
    street: '#454E59',
    park: '#24473A',
    water: '#1D3557',
  },
};
/** Keeps the river above a list's sheet. */
const MAX_RIVER_Y = 380;
const BLOCK_SIZE = 52;
const TILE_SIZE = BLOCK_SIZE * 5;

/** Maps `seed` and `index` to a repeatable number in [0, 1). */
function getNoise(seed: number, index: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + index * 78.233) * 43758.5453) % 1;
}

/** An invented street grid with parks and a river. */
export function FakeMapBackdrop({ width, height, seed }: FakeMapBackdropProps) {
  const palette = PALETTES[useTheme().scheme];
  const patternId = useId();
  const riverY =
    Math.min(height, MAX_RIVER_Y) * (0.45 + getNoise(seed, 1) * 0.45);
  const rotation = -8 - getNoise(seed, 2) * 16;
  const offsetX = getNoise(seed, 3) * TILE_SIZE;
  const offsetY = getNoise(seed, 4) * TILE_SIZE;
  const streetOffsets = [0, 1, 2, 3, 4, 5].map(index => index * BLOCK_SIZE);
  const riverPath = [
    `M -20 ${riverY}`,
    `C ${width * 0.2} ${riverY - 40}, ${width * 0.35} ${riverY + 45}, ${width * 0.6} ${riverY + 25}`,
    `S ${width * 0.85} ${riverY - 40}, ${width + 20} ${riverY - 25}`,
  ].join(' ');

  return (
    <svg
      width={width}
      height={height}
      style={{ position: 'absolute' }}
      aria-hidden
    >
      <pattern
        id={patternId}
        width={TILE_SIZE * 2}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`rotate(${rotation}) translate(${offsetX} ${offsetY})`}
      >
        <rect width={TILE_SIZE * 2} height={TILE_SIZE} fill={palette.land} />
        <rect
          x={BLOCK_SIZE * 3}
          width={BLOCK_SIZE * 2}
          height={BLOCK_SIZE}
          fill={palette.block}
        />
        <rect
          x={BLOCK_SIZE * 6}
          y={BLOCK_SIZE * 2}
          width={BLOCK_SIZE}
          height={BLOCK_SIZE * 2}
          fill={palette.block}
        />
        {streetOffsets.map((offset, index) => (
          <path
            key={offset}
            d={`M 0 ${offset} h ${TILE_SIZE * 2} M ${offset} 0 v ${TILE_SIZE} M ${offset + TILE_SIZE} 0 v ${TILE_SIZE}`}
            stroke={palette.street}
            strokeWidth={index % 5 === 0 ? 7 : 2.5}
          />
        ))}
        <rect
          x={BLOCK_SIZE + 3}
          y={BLOCK_SIZE * 2 + 3}
          width={BLOCK_SIZE * 2 - 6}
          height={BLOCK_SIZE * 2 - 6}
          rx={5}
          fill={palette.park}
        />
        <rect
          x={BLOCK_SIZE * 8 + 3}
          y={BLOCK_SIZE + 3}
          width={BLOCK_SIZE - 6}
          height={BLOCK_SIZE - 6}
          rx={5}
          fill={palette.park}
        />
      </pattern>
      <rect width={width} height={height} fill={`url(#${patternId})`} />
      <path d={riverPath} fill="none" stroke={palette.water} strokeWidth={24} />
    </svg>
  );
}

import libheif from 'libheif-js/wasm-bundle.js';

// The values of heif_colorspace_RGB, heif_chroma_interleaved_RGB and heif_channel_interleaved.
const RGB_COLORSPACE = 1;
const INTERLEAVED_RGB_CHROMA = 10;
const INTERLEAVED_CHANNEL = 10;
const NULL_POINTER = 0;

/** Room for the largest struct that libheif writes, `heif_image_tiling`. */
const STRUCT_BYTES = 128;
const errorPointer = libheif._malloc(STRUCT_BYTES);
const outputPointer = libheif._malloc(STRUCT_BYTES);

/** The tile grid after the file's rotation and mirroring. The first tile starts above and left of the image by the offsets. */
export interface Tiling {
  columnCount: number;
  rowCount: number;
  tileWidth: number;
  tileHeight: number;
  width: number;
  height: number;
  topOffset: number;
  leftOffset: number;
  /** How many pixels libheif decodes for one tile. */
  decodedPixelCount: number;
}

/** RGB, with `stride` bytes from one row to the next. */
export interface Tile {
  pixels: Uint8Array;
  stride: number;
}

function readUint32(pointer: number, fieldIndex = 0): number {
  return libheif.HEAPU32[pointer / 4 + fieldIndex] ?? 0;
}

function assertSuccess(): void {
  const code = readUint32(errorPointer);
  if (code !== 0) {
    throw new Error(`libheif failed with heif_error_code ${code}`);
  }
}

/**
 * The primary image of a HEIC file, read tile by tile. libheif-js's JavaScript API decodes only whole images, which
 * takes 530 MB at 48 megapixels, so this class calls the C API that it exports.
 */
export class HeicFile {
  private readonly context = libheif._heif_context_alloc();
  private filePointer = NULL_POINTER;
  private handle = NULL_POINTER;
  private isCropped = false;

  open(file: Uint8Array): Tiling {
    this.filePointer = libheif._malloc(file.length);
    libheif.HEAPU8.set(file, this.filePointer);
    libheif._heif_context_read_from_memory_without_copy(
      errorPointer,
      this.context,
      this.filePointer,
      file.length,
      NULL_POINTER,
    );
    assertSuccess();
    libheif._heif_context_get_primary_image_handle(
      errorPointer,
      this.context,
      outputPointer,
    );
    assertSuccess();
    this.handle = readUint32(outputPointer);
    const grid = this.readTileGrid();
    const width = libheif._heif_image_handle_get_width(this.handle);
    const height = libheif._heif_image_handle_get_height(this.handle);
    // libheif applies a file's crop only to the whole image, so a cropped image counts as one tile.
    this.isCropped = width !== grid.width || height !== grid.height;
    return this.isCropped
      ? {
          columnCount: 1,
          rowCount: 1,
          tileWidth: width,
          tileHeight: height,
          width,
          height,
          topOffset: 0,
          leftOffset: 0,
          decodedPixelCount: grid.width * grid.height,
        }
      : grid;
  }

  private readTileGrid(): Tiling {
    libheif._heif_image_handle_get_image_tiling(
      errorPointer,
      this.handle,
      1,
      outputPointer,
    );
    assertSuccess();
    const columnCount = readUint32(outputPointer, 1);
    const rowCount = readUint32(outputPointer, 2);
    const tileWidth = readUint32(outputPointer, 3);
    const tileHeight = readUint32(outputPointer, 4);
    const width = readUint32(outputPointer, 5);
    const height = readUint32(outputPointer, 6);
    // libheif 1.23 reports the visible part of a padded tile as its offset, so that tells only which side is padded.
    const isPaddedAtTop = readUint32(outputPointer, 7) > 0;
    const isPaddedAtLeft = readUint32(outputPointer, 8) > 0;
    return {
      columnCount,
      rowCount,
      tileWidth,
      tileHeight,
      width,
      height,
      topOffset: isPaddedAtTop ? rowCount * tileHeight - height : 0,
      leftOffset: isPaddedAtLeft ? columnCount * tileWidth - width : 0,
      decodedPixelCount: tileWidth * tileHeight,
    };
  }

  /** The tile's pixels are valid only during `onTile`. */
  decodeTile(column: number, row: number, onTile: (tile: Tile) => void): void {
    const commonArguments = [
      errorPointer,
      this.handle,
      outputPointer,
      RGB_COLORSPACE,
      INTERLEAVED_RGB_CHROMA,
      NULL_POINTER,
    ] as const;
    if (this.isCropped) {
      libheif._heif_decode_image(...commonArguments);
    } else {
      libheif._heif_image_handle_decode_image_tile(
        ...commonArguments,
        column,
        row,
      );
    }
    assertSuccess();
    const image = readUint32(outputPointer);
    const plane = libheif._heif_image_get_plane_readonly2(
      image,
      INTERLEAVED_CHANNEL,
      outputPointer,
    );
    try {
      onTile({
        pixels: libheif.HEAPU8.subarray(plane),
        stride: readUint32(outputPointer),
      });
    } finally {
      libheif._heif_image_release(image);
    }
  }

  close(): void {
    libheif._heif_image_handle_release(this.handle);
    libheif._heif_context_free(this.context);
    libheif._free(this.filePointer);
  }
}

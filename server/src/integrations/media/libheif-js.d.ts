declare module 'libheif-js/wasm-bundle.js' {
  /** The part of libheif's C API that is used. A function that returns `heif_error` takes a pointer to it first. */
  const libheif: {
    HEAPU8: Uint8Array;
    HEAPU32: Uint32Array;
    _malloc(byteCount: number): number;
    _free(pointer: number): void;
    _heif_context_alloc(): number;
    _heif_context_free(context: number): void;
    _heif_context_read_from_memory_without_copy(
      error: number,
      context: number,
      file: number,
      byteCount: number,
      options: number,
    ): void;
    _heif_context_get_primary_image_handle(
      error: number,
      context: number,
      outputHandle: number,
    ): void;
    _heif_image_handle_get_width(handle: number): number;
    _heif_image_handle_get_height(handle: number): number;
    _heif_decode_image(
      error: number,
      handle: number,
      outputImage: number,
      colorspace: number,
      chroma: number,
      options: number,
    ): void;
    _heif_image_handle_release(handle: number): void;
    _heif_image_handle_get_image_tiling(
      error: number,
      handle: number,
      shouldApplyTransformations: number,
      outputTiling: number,
    ): void;
    _heif_image_handle_decode_image_tile(
      error: number,
      handle: number,
      outputImage: number,
      colorspace: number,
      chroma: number,
      options: number,
      column: number,
      row: number,
    ): void;
    _heif_image_get_plane_readonly2(
      image: number,
      channel: number,
      outputStride: number,
    ): number;
    _heif_image_release(image: number): void;
  };
  export default libheif;
}

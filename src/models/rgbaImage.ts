/** Row-major pixels, four bytes each: red, green, blue and unpremultiplied alpha. */
export interface RgbaImage {
  data: Uint8Array;
  width: number;
  height: number;
}

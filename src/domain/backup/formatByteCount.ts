import {formatInteger} from '@/domain/format/numbers';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns "12 KB" or "1,250 MB", rounded up. */
export function formatByteCount(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${formatInteger(Math.ceil(byteCount / BYTES_PER_KILOBYTE))} KB`
    : `${formatInteger(Math.ceil(byteCount / BYTES_PER_MEGABYTE))} MB`;
}

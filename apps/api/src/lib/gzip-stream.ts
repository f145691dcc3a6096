import { constants, crc32, deflateRawSync, gzipSync } from "node:zlib";

const GZIP_HEADER = gzipSync("").subarray(0, 10);
const LAST_BLOCK = deflateRawSync("");

/**
 * Gzip (RFC 1952) for a live stream. CompressionStream holds chunks back and keeps 256 kB of state
 * while open; here each chunk is compressed alone and leaves at once.
 */
export function gzipEachChunk(): TransformStream<Uint8Array, Uint8Array> {
  let checksum = 0;
  let length = 0;
  return new TransformStream({
    start: (output) => output.enqueue(GZIP_HEADER),
    transform(chunk, output) {
      checksum = crc32(chunk, checksum);
      length += chunk.length;
      output.enqueue(deflateRawSync(chunk, { finishFlush: constants.Z_SYNC_FLUSH }));
    },
    flush(output) {
      const trailer = Buffer.alloc(8);
      trailer.writeUInt32LE(checksum, 0);
      trailer.writeUInt32LE(length, 4);
      output.enqueue(Buffer.concat([LAST_BLOCK, trailer]));
    },
  });
}

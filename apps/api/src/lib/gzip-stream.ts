import { constants, crc32, deflateRawSync, gzipSync } from "node:zlib";

const GZIP_HEADER = gzipSync("").subarray(0, 10);
const LAST_BLOCK = deflateRawSync("");
const EACH_CHUNK = { finishFlush: constants.Z_SYNC_FLUSH, chunkSize: 1024 };

export interface TextSink {
  write(text: string): void;
  end(): void;
}

/**
 * Gzip (RFC 1952) for a live stream. CompressionStream holds chunks back and keeps 256 kB of state
 * while open; here each chunk is compressed alone and leaves at once.
 */
export function gzipEachChunk(send: (bytes: Uint8Array) => void): TextSink {
  let checksum = 0;
  let length = 0;
  send(GZIP_HEADER);
  return {
    write(text) {
      checksum = crc32(text, checksum);
      length += Buffer.byteLength(text);
      send(deflateRawSync(text, EACH_CHUNK));
    },
    end() {
      const trailer = Buffer.alloc(8);
      trailer.writeUInt32LE(checksum, 0);
      trailer.writeUInt32LE(length, 4);
      send(Buffer.concat([LAST_BLOCK, trailer]));
    },
  };
}

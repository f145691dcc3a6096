import type { MemoryBackend } from "./memory-backend";

export function serveThesis(_backend: MemoryBackend) {}

// Decodes the image on stdin several times concurrently, and prints the growth of the peak resident set in MB.
// Usage: measure-decoding-memory.ts <uploadCount>
import { buffer } from 'node:stream/consumers';
import { createImageVariants } from '../integrations/media/index.js';

const upload = await buffer(process.stdin);
const initialKilobytes = process.memoryUsage.rss() / 1024;
await Promise.all(
  Array.from({ length: Number(process.argv[2]) }, () =>
    createImageVariants(upload),
  ),
);
console.log(String((process.resourceUsage().maxRSS - initialKilobytes) / 1024));

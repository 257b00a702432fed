import type { Dependencies } from '../../src/dependencies.js';

export async function seedDemoData(_dependencies: Dependencies, _options: { photoDirectory?: string }): Promise<void> {}

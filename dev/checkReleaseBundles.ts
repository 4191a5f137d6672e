import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|server|tests)\//;

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
}

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');

for (const platform of ['android', 'ios'] as const) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;

  assert.ok(sources.includes('/app/sos.tsx'), `The ${platform} source map must list /app/sos.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, got ${byteCount}`,
  );
  console.log(`${platform}: ${byteCount} bytes, no development source`);
}

import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist/phones');
const MAX_MEGABYTES = 25;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|server)\//;

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformFilesSchema, ios: platformFilesSchema }),
});
const sourceMapSchema = z.object({
  sources: z
    .array(z.string())
    .refine(
      (sources) => sources.includes('/App.tsx'),
      'sources must be relative to the project root',
    ),
});

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

/** Checks the output of `npm run build:phones`. */
function verifyBundle(
  platform: string,
  { bundle, assets }: z.infer<typeof platformFilesSchema>,
): void {
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const megabytes =
    [...filePaths].reduce(
      (total, filePath) => total + statSync(path.join(EXPORT_DIRECTORY, filePath)).size,
      0,
    ) / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB with assets`);
  if (megabytes > MAX_MEGABYTES) {
    throw new RangeError(`the ${platform} bundle must not exceed ${MAX_MEGABYTES} MB`);
  }

  const { sources } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle must not include ${forbiddenSources.join(', ')}`);
  }
}

const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));
verifyBundle('android', fileMetadata.android);
verifyBundle('ios', fileMetadata.ios);

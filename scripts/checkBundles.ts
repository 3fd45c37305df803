/** Builds the release bundle of each platform, compiles it with Hermes, and checks what it holds. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const API_URL = 'https://api.example.jp';
const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|benchmarks|node_modules\/react-native-web)\//;

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(section => listSources(section.map))];
}

function checkBundle(platform: 'ios' | 'android'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { env: { ...process.env, YUBISAKI_API_URL: API_URL } },
  );
  // The flags of React Native's own release build.
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sources = listSources(
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  ).map(source => path.relative('.', source));
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  const byteCount = statSync(bytecodePath).size;

  if (
    !sources.includes('App.tsx') ||
    !readFileSync(bundlePath, 'utf8').includes(API_URL)
  ) {
    throw new Error(`${platform} bundle lacks App.tsx or the API URL`);
  }
  if (developmentSources.length > 0) {
    throw new Error(
      `${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${platform} bytecode is ${byteCount} bytes, limit ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('ios');
checkBundle('android');

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_SIZE = 25 * BYTES_PER_MEGABYTE;
/** A release bundle requires an HTTPS address. This one is never contacted. */
const PLACEHOLDER_API_URL = 'https://api.example.com';
/** The flags of the Gradle and Xcode builds. The source map takes the debug information out of the bytecode. */
const HERMES_FLAGS = ['-w', '-O', '-emit-binary', '-output-source-map'];
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function formatSize(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Writes `bundlePath` and its source map, `<bundlePath>.map`. */
function buildBundle(platform: string, bundlePath: string): void {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Gradle and Xcode also give Hermes an unminified bundle.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      cwd: PROJECT_ROOT,
      env: {
        ...process.env,
        MYNAH_API_URL: process.env.MYNAH_API_URL || PLACEHOLDER_API_URL,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function assertNoDevelopmentModules(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const prefixes = DEVELOPMENT_DIRECTORIES.map(name =>
    path.join(PROJECT_ROOT, name, path.sep),
  );
  const modulePaths = sourceMap.sources
    .map(source => path.resolve(PROJECT_ROOT, source))
    .filter(source => prefixes.some(prefix => source.startsWith(prefix)));
  if (modulePaths.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules:\n${modulePaths.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', compiler),
    [...HERMES_FLAGS, '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function checkReleaseBundle(platform: string): void {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  buildBundle(platform, bundlePath);
  assertNoDevelopmentModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const bundleSize = statSync(bundlePath).size;
  const bytecodeSize = statSync(bytecodePath).size;
  console.log(
    `${platform}: JavaScript ${formatSize(bundleSize)}, bytecode ${formatSize(bytecodeSize)}`,
  );
  if (bytecodeSize > MAX_BYTECODE_SIZE) {
    throw new Error(
      `${bytecodePath} exceeds the limit of ${formatSize(MAX_BYTECODE_SIZE)}`,
    );
  }
}

PLATFORMS.forEach(checkReleaseBundle);

// `npm run check:native`: everything of a phone build that runs without the platform SDKs.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, checkNativeProjects } from './checkNativeProjects';

const OUTPUT_DIRECTORY = path.join(__dirname, '../build/native');
const REACT_NATIVE_DIRECTORY = path.join(__dirname, '../node_modules/react-native');
const CLI_PATH = path.join(REACT_NATIVE_DIRECTORY, 'cli.js');
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = path.join(
  __dirname,
  `../node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
);
const PLATFORMS = ['ios', 'android'] as const;
const STAND_IN_PATTERN = /^(app|core)\/(dev|test)\//;

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function runNodeScript(scriptPath: string, ...args: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runNodeScript(CLI_PATH, 'config')) as AutolinkingConfig;
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    const missingPlatform = PLATFORMS.find((platform) => !platforms[platform]);
    if (missingPlatform) throw new Error(`${name} is not autolinked on ${missingPlatform}`);
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries on both platforms`);
}

function checkCodegen(platform: Platform): void {
  const scriptPath = path.join(REACT_NATIVE_DIRECTORY, 'scripts/generate-codegen-artifacts.js');
  runNodeScript(
    scriptPath,
    '--path',
    APP_DIRECTORY,
    '--targetPlatform',
    platform,
    '--outputPath',
    path.join(OUTPUT_DIRECTORY, `codegen-${platform}`),
  );
  console.log(`${platform}: codegen succeeded`);
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runNodeScript(
    CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const standIns = sources.filter((source) =>
    STAND_IN_PATTERN.test(path.relative(path.dirname(APP_DIRECTORY), source)),
  );
  if (standIns.length > 0)
    throw new Error(`the ${platform} release bundle contains ${standIns.join(', ')}`);

  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules compiled to ${megabytes} MB of Hermes bytecode`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkNativeProjects();
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkReleaseBundle);

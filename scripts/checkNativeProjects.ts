import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.join(__dirname, '../app');
const XCODE_PROJECT_PATH = 'ios/CricketBatSensor.xcodeproj/project.pbxproj';
const INFO_PLIST_PATH = 'ios/CricketBatSensor/Info.plist';

/** A file, a pattern that captures paths in it, and where a captured `*` leads. */
const PATH_REFERENCES: [string, RegExp, string][] = [
  ['android/settings.gradle', /includeBuild\(["'](.+?)["']\)/g, 'android/*'],
  ['android/app/build.gradle', /rootProject\.file\("(.+?)"\)/g, 'android/*'],
  ['android/app/build.gradle', /\$nodeModules\/([^"%]+)/g, '../node_modules/*'],
  [
    'android/app/src/main/java/com/cricketbatsensor/MainApplication.kt',
    /jsMainModulePath = "(.+)"/g,
    '*.tsx',
  ],
  ['ios/Podfile', /:path => '(.+?)'/g, 'ios/*'],
  ['ios/bundle-javascript.sh', /ENTRY_FILE=(.+)/g, '*'],
  ['ios/CricketBatSensor/AppDelegate.swift', /forBundleRoot: "(.+)"/g, '*.tsx'],
  [XCODE_PROJECT_PATH, / path = ((?:CricketBatSensor|\.\.)\/.+?);/g, 'ios/*'],
  [INFO_PLIST_PATH, /<string>(fonts\/.+)</g, 'assets/*'],
];

/** Returns the first group of each match. Throws if there is none, so that no check passes idly. */
function findMatches(filePath: string, pattern: RegExp): string[] {
  const matches = [...readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8').matchAll(pattern)];
  assert(matches.length > 0, `${filePath} does not match ${pattern}`);
  return matches.map(([, group]) => group);
}

function checkPathReferences(): void {
  for (const [filePath, pattern, template] of PATH_REFERENCES) {
    for (const reference of findMatches(filePath, pattern)) {
      const targetPath = path.join(APP_DIRECTORY, template.replace('*', reference));
      assert(existsSync(targetPath), `${filePath} refers to the missing path ${targetPath}`);
    }
  }
}

function checkXcodeObjectIds(): void {
  const definedIds = findMatches(XCODE_PROJECT_PATH, /^\t\t([0-9A-F]{24}) .*?= \{/gm);
  for (const id of findMatches(XCODE_PROJECT_PATH, /\b([0-9A-F]{24})\b/g)) {
    const definitionCount = definedIds.filter((definedId) => definedId === id).length;
    assert(definitionCount === 1, `${XCODE_PROJECT_PATH} defines ${id} ${definitionCount} times`);
  }
}

/** Checks that `listPath` names, through `pattern`, each file of that type in `directory`. */
function checkFileList(directory: string, listPath: string, pattern: RegExp): void {
  const listedNames = findMatches(listPath, pattern);
  for (const fileName of readdirSync(path.join(APP_DIRECTORY, directory))) {
    if (path.extname(fileName) !== path.extname(listedNames[0])) continue;
    assert(listedNames.includes(fileName), `${listPath} does not list ${directory}/${fileName}`);
  }
}

/** Throws if the Gradle or Xcode project disagrees with the files on disk. */
export function checkNativeProjects(): void {
  checkPathReferences();
  checkXcodeObjectIds();
  checkFileList('ios/CricketBatSensor', XCODE_PROJECT_PATH, /(\w+\.swift) in Sources \*\/,/g);
  checkFileList('assets/fonts', INFO_PLIST_PATH, /<string>fonts\/(.+)</g);
  console.log('projects: paths, Xcode objects, sources and fonts are consistent');
}

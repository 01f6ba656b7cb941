import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findWorkletErrors } from './findWorkletErrors';

const SOURCE_DIRECTORIES = ['../app/src', '../core/src'];
const IMPORTED_MODULE = `
  export function runPlain() {}
  export function runWorklet() { 'worklet'; }`;

function listSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => path.join(directory, name));
}

function checkFixture(source) {
  const directory = mkdtempSync(path.join(tmpdir(), 'worklet-fixture-'));
  try {
    writeFileSync(path.join(directory, 'imported.ts'), IMPORTED_MODULE);
    writeFileSync(
      path.join(directory, 'main.ts'),
      `import { runPlain, runWorklet } from './imported';\n${source}`,
    );
    return findWorkletErrors(listSourceFiles(directory));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test('the app has no worklet errors', () => {
  const filePaths = SOURCE_DIRECTORIES.flatMap((name) =>
    listSourceFiles(path.join(__dirname, name)),
  );

  expect(findWorkletErrors(filePaths)).toEqual([]);
});

test.each([
  ['a worklet', `function draw() { 'worklet'; runPlain(); }`],
  ['a nested callback', `function draw() { 'worklet'; [].map(() => runPlain()); }`],
  ['an array method', `function draw() { 'worklet'; [].map(runPlain); }`],
  ['a derived value', `useDerivedValue(() => runPlain());`],
  ['an inline gesture callback', `usePanGesture({ onUpdate: () => runPlain() });`],
  ['a gesture', `usePanGesture({ onUpdate: runPlain });`],
])('reports an imported plain function that is called by %s', (_, source) => {
  expect(checkFixture(source)).toEqual(["main.ts:2: runPlain has no 'worklet' directive"]);
});

test.each([
  ['a worklet captured', `function draw() { 'worklet'; later(); } function later() { 'worklet'; }`],
  ['a worklet called', `later(); function later() { 'worklet'; }`],
  ['a constant captured', `function draw() { 'worklet'; return { later }; } const later = 1;`],
])('reports %s before its definition', (_, source) => {
  expect(checkFixture(source)).toEqual(['main.ts:2: later is used before it is defined']);
});

test('reports a captured default parameter', () => {
  expect(checkFixture(`const SIZE = 1; function draw(size = SIZE) { 'worklet'; }`)).toEqual([
    'main.ts:2: SIZE is read by a default parameter, before the closure is unpacked',
  ]);
});

test('reports a function from a package without worklets', () => {
  expect(checkFixture(`import { line } from 'd3-shape'; useDerivedValue(() => line());`)).toEqual([
    "main.ts:2: line is imported from 'd3-shape', which has no worklets",
  ]);
});

test.each([
  ['an imported worklet', `useDerivedValue(() => runWorklet());`],
  [
    'a function scheduled on the JavaScript thread',
    `useDerivedValue(() => scheduleOnRN(runPlain));`,
  ],
  ['a gesture on the JavaScript thread', `usePanGesture({ runOnJS: true, onUpdate: runPlain });`],
])('accepts %s', (_, source) => {
  expect(checkFixture(source)).toEqual([]);
});

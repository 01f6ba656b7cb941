const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** CanvasKit tests gradient colours with `instanceof Array`, which is false for an array from Jest's sandbox. */
function acceptSandboxArrays(CanvasKit) {
  for (const name of ['MakeLinearGradient', 'MakeTwoPointConicalGradient']) {
    const makeGradient = CanvasKit.Shader[name];
    CanvasKit.Shader[name] = (...args) =>
      makeGradient(...args.map((value) => (Array.isArray(value) ? Array.from(value) : value)));
  }
  return CanvasKit;
}

const canvasKitPromise = loadCanvasKit().then(acceptSandboxArrays);

/** Skia's Jest setup draws with `global.CanvasKit`. One instance serves every test file of a worker. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const canvasKitPromise = loadCanvasKit();

/** Skia's Jest setup draws with `global.CanvasKit`. One instance serves every test file of a worker. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Imports Yoga and fontkit outside Jest's module system, which cannot load ES modules as they are. */
module.exports = class LayoutEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.yoga = (await import('yoga-layout')).default;
    this.global.fontkit = await import('fontkit');
  }
};

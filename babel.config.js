module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {root: ['./src'], extensions: ['.ts', '.tsx']}],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};

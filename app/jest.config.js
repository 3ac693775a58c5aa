const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@formatjs',
  '@noble',
  '@exodus',
  'lucide',
  'moti',
  'd3-',
  'internmap',
  'saxen',
  'react-error-boundary',
];

module.exports = {
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((os) => ({
    preset: `jest-expo/${os}`,
    setupFilesAfterEnv: ['./jest.setup.js'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULES.join('|')})`,
      '/@react-native/babel-preset/',
      '/react-native-(reanimated|worklets)/plugin/',
    ],
  })),
};

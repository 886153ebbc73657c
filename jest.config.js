const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'gifted-charts-core',
  '@iconify-icons',
  'lucide-react-native',
];

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  testEnvironment: '<rootDir>/test/support/phoneEnvironment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/support/phoneSetup.js',
  ],
  // Lucide's icons are .mjs files, which the preset leaves untransformed.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transformIgnorePatterns: ['node_modules/(?!@iconify-icons|expo/virtual)'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};

// Route tests run the real screens under each phone's preset. Vitest runs everything else.
const PUBLISHED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    return {
      ...preset,
      roots: ['<rootDir>/src', '<rootDir>/tests/phone'],
      testMatch: ['<rootDir>/tests/phone/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/phone/support/native-modules.ts'],
      moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${PUBLISHED_AS_SOURCE.join('|')})`,
        ...preset.transformIgnorePatterns.slice(1),
      ],
    };
  }),
};

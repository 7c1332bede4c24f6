const moduleNameMapper = {
  '^@/(assets|modules)/(.*)$': '<rootDir>/$1/$2',
  '^@/(.*)$': '<rootDir>/src/$1',
};

const roots = ['<rootDir>/src', '<rootDir>/test'];

/** `*.test.tsx` renders components, and `*.{native,ios,android}.test.ts` tests an adapter. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx', `**/*.{native,${platform}}.test.ts`],
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.ts'],
  };
}

module.exports = {
  // The first render of a run transforms React Native, which takes minutes with a cold cache.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts', '!**/*.{native,ios,android}.test.ts'],
      moduleNameMapper,
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreens.js'],
  testMatch: ['<rootDir>/test/screens/**/*.test.js'],
});

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};

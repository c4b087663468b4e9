const transformed = (...packages) => [
  `node_modules/(?!(${packages.join('|')}))`,
];

module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/test/{domain,services,server,sync,dev}/**/*.test.ts',
      ],
      transformIgnorePatterns: transformed('jose'),
    },
  ],
};

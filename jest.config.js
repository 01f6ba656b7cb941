const { availableParallelism } = require('node:os');

/** More workers could exceed PostgreSQL's default of 100 connections. */
const MAX_WORKER_COUNT = 4;

const ESM_ONLY_PACKAGES = ['d3-[^/]+', 'jstat', '@tus', 'srvx'];

function createNodeProject(name) {
  return {
    displayName: name,
    roots: [`<rootDir>/${name}`],
    testMatch: ['**/*.test.ts'],
    transform: {
      '\\.(ts|js|mjs)$': [
        'babel-jest',
        {
          presets: [
            ['@babel/preset-env', { targets: { node: 'current' } }],
            '@babel/preset-typescript',
          ],
        },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
    setupFiles: ['<rootDir>/core/test/seedPropertyTests.ts'],
  };
}

module.exports = {
  projects: [
    createNodeProject('core'),
    createNodeProject('server'),
    createNodeProject('scripts'),
    createNodeProject('integration'),
    '<rootDir>/app',
  ],
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 60_000,
};

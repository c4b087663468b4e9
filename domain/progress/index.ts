export * from './bests';
export * from './disciplines';
export * from './leaderboard';
export * from './marks';

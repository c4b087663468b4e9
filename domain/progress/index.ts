export * from './bests';
export * from './disciplines';
export * from './leaderboard';
export * from './marks';
export * from './periods';
export * from './trendChart';

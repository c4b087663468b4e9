// A phone's system gives controls their keys. A browser needs the props of keys.web.ts.

export const pressOnSpace = (_onPress: () => void): object => ({});

export const moveWithArrows: object = {};

export const outOfTabOrder: object = {};

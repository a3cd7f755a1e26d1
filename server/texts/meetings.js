export const fr = {};

export const en = {};

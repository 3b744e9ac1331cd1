export type Apple = object;

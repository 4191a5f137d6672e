export type ApiClient = object;

export type TokenStorage = object;

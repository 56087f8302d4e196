export * from './local-edit';
export * from './protocol';
export * from './replica';
export * from './reply';
export { type Content, contentOf } from './version';

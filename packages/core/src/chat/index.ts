export * from './format-moment';
export * from './messages';
export * from './thread';

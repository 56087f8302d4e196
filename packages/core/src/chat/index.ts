export { formatMoment } from './format-moment';
export {
  agentReply,
  type ChatMessage,
  chatMessage,
  type NewMessage,
  newMessage,
  type ThreadPage,
  threadPage,
} from './messages';
export {
  catchUp,
  EMPTY_THREAD,
  idleCheckIntervalMs,
  lostQuestions,
  readUpTo,
  type Thread,
  unreadCount,
} from './thread';

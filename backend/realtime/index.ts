export type { Connection, SocketHandlers } from './handlers';
export { learnerTopic, notify } from './learnerTopic';

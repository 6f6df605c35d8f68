import { io } from 'socket.io-client';
import { SERVER_URL } from './serverUrl';
import { socketCredentials } from './socketCredentials';
import { SOCKET_OPTIONS } from './socketOptions';

export const openSocket = (token) =>
  io(SERVER_URL, { ...SOCKET_OPTIONS, ...socketCredentials(token) });

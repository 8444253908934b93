import { promisify } from 'node:util';
import { WebSocketServer } from 'ws';
import type { Background, Context } from '../context';
import { serveSocket } from './connection';
import { createDelivery } from './delivery';
import { createDoor } from './door';
import { SOCKET_LIMITS, type SocketLimits } from './limits';
import { createRooms } from './rooms';

export function realtimeBackground(context: Context, limits: SocketLimits = SOCKET_LIMITS): Background {
  return {
    start(server) {
      const sockets = new WebSocketServer({ noServer: true, path: '/ws', maxPayload: limits.messageBytes });
      const dropAll = (): void => sockets.clients.forEach((socket) => socket.terminate());
      const rooms = createRooms();
      const door = createDoor(context, rooms);
      const stopListening = context.events.subscribe(createDelivery(context, rooms, door, dropAll));

      server.on('upgrade', (request, connection, head) => {
        if (sockets.clients.size >= limits.socketsPerProcess) return void connection.destroy();
        sockets.handleUpgrade(request, connection, head, (socket) =>
          serveSocket(socket, { rooms, door, limits, log: context.log }),
        );
      });

      return () => {
        stopListening();
        dropAll();
        return promisify(sockets.close.bind(sockets))();
      };
    },
  };
}

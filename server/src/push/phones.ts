import {PUSH_UNAUTHORIZED, type PushMessage} from '@waybill/contract';
import type {WebSocket} from '@fastify/websocket';
import type {FindSession} from '../auth/sessions';

interface Phone {
  socket: WebSocket;
  token: string;
  answeredPing: boolean;
}

/** The signed-in sockets on this process. */
export interface Phones {
  admit(socket: WebSocket, token: string): Promise<void>;
  isEmpty(): boolean;
  accountIds(): string[];
  send(accountId: string, message: PushMessage): void;
  closeRevoked(accountId: string): Promise<void>;
  /** Drops the sockets that did not answer the last heartbeat. */
  sendHeartbeats(): void;
}

export function createPhones(findSession: FindSession): Phones {
  const byAccount = new Map<string, Set<Phone>>();

  function sendTo({socket}: Phone, message: PushMessage): void {
    socket.send(JSON.stringify(message));
  }

  return {
    async admit(socket, token) {
      const session = await findSession(token);
      if (!session) {
        socket.close(PUSH_UNAUTHORIZED);
        return;
      }
      if (socket.readyState !== socket.OPEN) {
        return;
      }

      const phone: Phone = {socket, token, answeredPing: true};
      const phones = byAccount.get(session.accountId) ?? new Set();
      byAccount.set(session.accountId, phones.add(phone));
      socket.on('pong', () => {
        phone.answeredPing = true;
      });
      socket.on('close', () => {
        phones.delete(phone);
        if (phones.size === 0) {
          byAccount.delete(session.accountId);
        }
      });
      sendTo(phone, {type: 'ready'});
    },

    isEmpty: () => byAccount.size === 0,

    accountIds: () => [...byAccount.keys()],

    send(accountId, message) {
      byAccount.get(accountId)?.forEach(phone => sendTo(phone, message));
    },

    async closeRevoked(accountId) {
      for (const {socket, token} of byAccount.get(accountId) ?? []) {
        if (!(await findSession(token))) {
          socket.close(PUSH_UNAUTHORIZED);
        }
      }
    },

    sendHeartbeats() {
      for (const phone of [...byAccount.values()].flatMap(set => [...set])) {
        if (phone.answeredPing) {
          // Phones answer a ping natively, but only a JSON message reaches the app.
          phone.answeredPing = false;
          phone.socket.ping();
          sendTo(phone, {type: 'heartbeat'});
        } else {
          phone.socket.terminate();
        }
      }
    },
  };
}

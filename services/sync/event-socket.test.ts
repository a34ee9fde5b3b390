import { FakeNetwork } from '@/testing/fake-network';

import { EventSocket } from './event-socket';

const onChange = jest.fn();
let network;
let eventSocket;

beforeEach(() => {
  jest.useFakeTimers();
  onChange.mockClear();
  network = new FakeNetwork();
  eventSocket = new EventSocket({
    network,
    serverUrl: 'https://twinleaf.test',
    token: 'secret',
    getCursor: () => 'cursor',
    onChange,
  });
  eventSocket.openSocket();
});

afterEach(() => jest.useRealTimers());

test('the token is sent in the first message instead of the URL', () => {
  const [socket] = network.sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://twinleaf.test/events');
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret","cursor":"cursor"}');
});

test('an event reports a change', () => {
  network.emitEvent();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a dropped socket reconnects', () => {
  network.sockets[0].onclose({ code: 1006 });

  jest.advanceTimersByTime(1000);

  expect(network.sockets).toHaveLength(2);
});

test('closing cancels a scheduled reconnect', () => {
  network.sockets[0].onclose({ code: 1006 });

  eventSocket.closeSocket();
  jest.advanceTimersByTime(60_000);

  expect(network.sockets).toHaveLength(1);
});

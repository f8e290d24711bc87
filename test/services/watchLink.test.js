// The JavaScript side of the real link, against a mock of the Kotlin module.
import { EventEmitter } from 'node:events';

import { createWearOsLink } from '../../src/services/watchLink';

function createLink(role = 'phone') {
  const nativeEvents = new EventEmitter();
  const nativeModule = {
    startLink: jest.fn(),
    sendMessage: jest.fn(),
    addListener(eventName, listener) {
      nativeEvents.on(eventName, listener);
      return { remove: () => nativeEvents.off(eventName, listener) };
    },
  };
  return { link: createWearOsLink(nativeModule, role), nativeEvents, nativeModule };
}

it.each([
  ['phone', ['huespin_phone', 'huespin_watch']],
  ['watch', ['huespin_watch', 'huespin_phone']],
])('advertises the %s and looks for its peer', (role, expectedCapabilities) => {
  const { nativeModule } = createLink(role);

  expect(nativeModule.startLink.mock.calls).toEqual([expectedCapabilities]);
});

it('sends nothing on a phone without Wear services', () => {
  const { link, nativeModule } = createLink();

  link.sendMessage('text');

  expect(nativeModule.sendMessage).not.toHaveBeenCalled();
});

it('sends a message to each peer', () => {
  const { link, nativeEvents, nativeModule } = createLink();
  nativeEvents.emit('onPeersChange', { nodeIds: ['a', 'b'] });

  link.sendMessage('text');

  expect(nativeModule.sendMessage.mock.calls).toEqual([
    ['a', 'text'],
    ['b', 'text'],
  ]);
});

it('reports the current reachability and then each change', () => {
  const { link, nativeEvents } = createLink();
  const listener = jest.fn();
  nativeEvents.emit('onPeersChange', { nodeIds: ['a'] });

  link.subscribeToReachability(listener);
  nativeEvents.emit('onPeersChange', { nodeIds: [] });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('passes on messages until it is unsubscribed', () => {
  const { link, nativeEvents } = createLink();
  const listener = jest.fn();
  const unsubscribe = link.subscribeToMessages(listener);

  nativeEvents.emit('onMessage', { text: 'first' });
  unsubscribe();
  nativeEvents.emit('onMessage', { text: 'second' });

  expect(listener.mock.calls).toEqual([['first']]);
});

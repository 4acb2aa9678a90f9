import {createNarrationService} from './narration';

test('speakText stops the previous utterance first', () => {
  const calls = [];
  const narration = createNarrationService({
    stop: () => calls.push('stop'),
    speak: text => calls.push(text),
  });
  narration.speakText('first', 1);
  narration.speakText('second', 1);
  expect(calls).toEqual(['stop', 'first', 'stop', 'second']);
});

test.each([
  [['en-us-x-sfg-network', 'en-gb-x-rjs-local', 'en-us-x-sfg-local'], 'en-us-x-sfg-local'],
  [['de-de-x-nfh-local', 'en-gb-x-rjs-local'], 'en-gb-x-rjs-local'],
  [[], undefined],
])('among %j the voice is %s', async (identifiers, voice) => {
  const speech = {
    stop: jest.fn(),
    speak: jest.fn(),
    getAvailableVoicesAsync: async () => identifiers.map(identifier => ({identifier})),
  };
  const narration = createNarrationService(speech);
  await narration.selectVoice();
  narration.speakText('text', 0.5);
  expect(speech.speak).toHaveBeenCalledWith('text', expect.objectContaining({voice, volume: 0.5}));
});

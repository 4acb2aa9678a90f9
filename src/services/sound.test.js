import {createSoundService} from './sound';

test('a repeated effect rewinds its one player', async () => {
  const player = {seekTo: jest.fn(), play: jest.fn()};
  const createAudioPlayer = jest.fn(() => player);
  const sound = createSoundService({createAudioPlayer});
  await sound.playSound('snap');
  await sound.playSound('snap');
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

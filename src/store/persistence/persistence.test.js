import {createFakeStorage} from '../../../test/fakeServices';
import {STORED_PROGRESS, createStoredGuide, createStoredRound} from '../../../test/storedStates';
import {MIRRORED_COLOR_SCHEME, SCRAMBLED_STICKERS} from '../../../test/syntheticScan';
import {
  DEFAULT_PROGRESS,
  DEFAULT_SETTINGS,
  advanceStep,
  createAppStore,
  recordRound,
  updateSettings,
} from '..';
import VERSION_1_SAMPLE from '../../../test/storageFormatV1.json';

const GUIDE = {...createStoredGuide(SCRAMBLED_STICKERS, 5), colorScheme: MIRRORED_COLOR_SCHEME};
const STORED = {
  settings: {...DEFAULT_SETTINGS, theme: 'fruits'},
  progress: STORED_PROGRESS,
  rounds: [createStoredRound()],
  guide: GUIDE,
};
const DEFAULTS = {settings: DEFAULT_SETTINGS, progress: DEFAULT_PROGRESS, rounds: [], guide: null};

async function launchStore(storage) {
  const store = createAppStore(storage);
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function loadState(storage) {
  const {settings, progress, rounds, guide} = (await launchStore(storage)).getState();
  return {settings, progress, rounds, guide};
}

async function dispatchAndSave(store, action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

test('data in format version 1 opens whole', async () => {
  expect(await loadState(createFakeStorage(VERSION_1_SAMPLE))).toEqual(VERSION_1_SAMPLE);
});

test('a launch writes nothing', async () => {
  const storage = createFakeStorage(STORED);
  await launchStore(storage);
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('each guide step is stored', async () => {
  const storage = createFakeStorage(STORED);
  await dispatchAndSave(await launchStore(storage), advanceStep());
  expect((await loadState(storage)).guide).toMatchObject({
    solution: {currentIndex: 6},
    colorScheme: MIRRORED_COLOR_SCHEME,
  });
});

describe.each(Object.keys(STORED))('a corrupt %s value', name => {
  test.each(['{"truncated', '42', 'null', '"text"', '[1, 2]', '{"unknown": true}'])(
    '%s falls back and leaves the others whole',
    async json => {
      const storage = createFakeStorage(STORED);
      storage.items.set(`twistling.v1.${name}`, json);
      expect(await loadState(storage)).toEqual({...STORED, [name]: DEFAULTS[name]});
    },
  );
});

test('a corrupt field leaves the other fields whole', async () => {
  const {settings} = await loadState(
    createFakeStorage({settings: {theme: 'fruits', guideSpeed: 9}}),
  );
  expect(settings).toEqual({...DEFAULT_SETTINGS, theme: 'fruits'});
});

test('a corrupt round leaves the other rounds whole', async () => {
  const {rounds} = await loadState(createFakeStorage({rounds: [{stars: 7}, createStoredRound()]}));
  expect(rounds).toEqual([createStoredRound()]);
});

test.each([
  ['moves that do not solve the cube', {moves: GUIDE.solution.moves.slice(1)}],
  ['an index past the end', {currentIndex: 999}],
  ['an invalid cube', {sourceState: 'U'.repeat(54)}],
])('a guide with %s is dropped', async (_, changes) => {
  const storage = createFakeStorage({guide: {...GUIDE, solution: {...GUIDE.solution, ...changes}}});
  expect((await loadState(storage)).guide).toBeNull();
});

test('nothing is written while reads fail', async () => {
  const storage = createFakeStorage(STORED);
  storage.getItem.mockRejectedValue(new Error('read failed'));
  await dispatchAndSave(await launchStore(storage), recordRound(createStoredRound()));
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('points earned while reads fail are added once a read succeeds', async () => {
  const storage = createFakeStorage(STORED);
  const readItem = storage.getItem.getMockImplementation();
  storage.getItem.mockRejectedValue(new Error('read failed'));
  const store = await launchStore(storage);
  await dispatchAndSave(store, recordRound(createStoredRound({points: 30})));
  storage.getItem.mockImplementation(readItem);
  await dispatchAndSave(store, updateSettings({sfx: false}));
  expect((await loadState(storage)).progress.totalPoints).toBe(300);
});

test('a failed write is made good by the next action', async () => {
  const storage = createFakeStorage();
  const store = await launchStore(storage);
  storage.setItem.mockRejectedValueOnce(new Error('write failed'));
  await dispatchAndSave(store, updateSettings({theme: 'animals'}));
  await dispatchAndSave(store, recordRound(createStoredRound()));
  expect((await loadState(storage)).settings.theme).toBe('animals');
});

test('the last of several quick changes is stored', async () => {
  const storage = createFakeStorage();
  const store = await launchStore(storage);
  store.dispatch(updateSettings({theme: 'animals'}));
  await dispatchAndSave(store, updateSettings({theme: 'fruits'}));
  expect((await loadState(storage)).settings.theme).toBe('fruits');
});

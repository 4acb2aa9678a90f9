import {UNKNOWN_DISTANCE} from './distanceTable';
import {getLastLayerTable} from './lastLayer';

test('the table has a distance for all 62,208 last-layer states', () => {
  const {distances} = getLastLayerTable();
  expect(distances.filter(distance => distance !== UNKNOWN_DISTANCE).length).toBe(62_208);
});

import { writeEdit } from './writeEdit';

const database = { erase: async () => 'erase', write: async () => 'write' };

it.each([
  [null, null, 'write'],
  [null, 'A note', 'write'],
  ['A note', 'A note', 'write'],
  ['A note', 'A note, continued', 'write'],
  ['A note', 'Another', 'erase'],
  ['A note', '', 'erase'],
  ['A note', null, 'erase'],
])('saves an edit from %p to %p with %s', async (storedText, editedText, expectedMethod) => {
  expect(await writeEdit(database, [[storedText, editedText]], jest.fn())).toBe(expectedMethod);
});

import {parseCatalog} from './parseCatalog';

const CATALOG_URL = 'https://models.example/v1/models.json?channel=a/b';
const ENTRY = {
  id: 'q8',
  fileName: 'blå model.gguf',
  sizeBytes: 1000,
  quantisation: 'Q8_0',
  trainedContext: 4096,
};

test.each([
  [CATALOG_URL, 'https://models.example/v1/bl%C3%A5%20model.gguf'],
  ['https://models.example/v1/', 'https://models.example/v1/bl%C3%A5%20model.gguf'],
  ['https://models.example', 'https://models.example/bl%C3%A5%20model.gguf'],
])('locates a file without url beside the catalog %s', (catalogUrl, expectedUrl) => {
  expect(parseCatalog([ENTRY], catalogUrl)[0].url).toBe(expectedUrl);
});

test('names an entry without name after its file', () => {
  expect(parseCatalog([ENTRY], CATALOG_URL)[0].name).toBe('blå model');
});

test('uses the optional fields', () => {
  const fields = {name: 'Dansk 1B', url: 'https://cdn.example/a.gguf', sha256: 'AB'.repeat(32)};

  const [model] = parseCatalog([{...ENTRY, ...fields}], CATALOG_URL);

  expect(model).toMatchObject({...fields, sha256: 'ab'.repeat(32)});
});

test('ignores fields that only the app sets', () => {
  const [model] = parseCatalog([{...ENTRY, filePath: '../chats.db', isActive: true}], CATALOG_URL);

  expect(model).toMatchObject({filePath: '', isActive: false});
});

test.each([
  {fileName: '../../chats.gguf'},
  {fileName: '..\\chats.gguf'},
  {fileName: 'model.zip'},
  {fileName: '\ud800.gguf'},
  {sizeBytes: 0},
  {sizeBytes: '1000'},
  {sha256: 'abc'},
  {url: 'http://models.example/a.gguf'},
  {url: 'file:///data/a.gguf'},
  {url: 'https://user@models.example/a.gguf'},
  {url: 'a.gguf'},
])('omits an entry with %j and keeps the next', changes => {
  const models = parseCatalog([{...ENTRY, id: 'malformed', ...changes}, null, ENTRY], CATALOG_URL);

  expect(models.map(model => model.id)).toEqual(['catalog:q8']);
});

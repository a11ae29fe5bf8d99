import {parseServiceAddresses} from './serviceAddresses';

const NO_ADDRESSES = {catalogUrl: null, hubUrl: null, searchUrl: null, feedbackUrl: null};

test.each([null, 'https://models.test', 'https://models.test:8443/v1/catalog.json?family=a'])(
  'accepts the address %j',
  catalogUrl => {
    expect(parseServiceAddresses({...NO_ADDRESSES, catalogUrl}).catalogUrl).toBe(catalogUrl);
  },
);

test.each([
  '',
  'models.test',
  'http://models.test',
  'https://',
  'https://models.test/a b',
  'https://user:password@models.test',
])('rejects the address %j and names its key', catalogUrl => {
  expect(() => parseServiceAddresses({...NO_ADDRESSES, catalogUrl})).toThrow('catalogUrl');
});

test('rejects a misspelled key', () => {
  expect(() => parseServiceAddresses({...NO_ADDRESSES, hubURL: null})).toThrow('hubURL');
});

import {detectLanguage} from './language';

test.each(['Skriv et digt om havet', 'Ligge eller lægge?', 'Hvad koster færgen', 'blåbærgrød'])(
  'detects Danish in "%s"',
  text => {
    expect(detectLanguage(text, 'en')).toBe('da');
  },
);

test.each(['Write a poem about the sea', 'How do I get to Ærø?', 'I have to be at work'])(
  'detects English in "%s"',
  text => {
    expect(detectLanguage(text, 'da')).toBe('en');
  },
);

test.each(['da', 'en'])('falls back to %s without function words', language => {
  expect(detectLanguage('Bornholm 2027', language)).toBe(language);
});

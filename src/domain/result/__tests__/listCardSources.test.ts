import { getEntry } from '@/domain/dictionary/entries';
import { getIntakeGuide } from '@/domain/intakeGuide/getIntakeGuide';

import { listCardSources } from '../listCardSources';

function listUrls(entryId) {
  const entry = getEntry(entryId);
  return listCardSources(entry, getIntakeGuide(entry, 10)).map(({ url }) => url);
}

it("adds the evaluations of a class's members", () => {
  expect(listUrls('caramel_colours')).toContainEqual(expect.stringContaining('apps.who.int'));
});

it('adds the source of the caveat about infants to a numeric guide', () => {
  expect(listUrls('advantame')).toContain('https://doi.org/10.2903/j.efsa.2017.4849');
});

it('lists once an evaluation that the entry already cites', () => {
  const urls = listUrls('advantame').filter((url) => url.includes('jstage'));

  expect(urls).toHaveLength(1);
});

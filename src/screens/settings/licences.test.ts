import { dependencies } from '../../../package.json';
import licences from './licences.json';

const entries = [...licences.fonts, ...licences.packages];

it('lists every production dependency', () => {
  expect(entries.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

it('has a copyright notice and a text for every entry', () => {
  expect(entries.filter((entry) => !entry.copyright || !licences.texts[entry.textIndex])).toEqual(
    [],
  );
});

it('stays under 40 KB', () => {
  expect(Buffer.byteLength(JSON.stringify(licences))).toBeLessThan(40_000);
});

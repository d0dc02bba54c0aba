import { en } from './en';
import { es } from './es';

function listMessages(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function mapPlaceholders(catalogue) {
  return Object.fromEntries(
    listMessages(catalogue).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

it('uses the same placeholders in Spanish as in English', () => {
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

it('never tells the user that they are ready or will pass', () => {
  const promises = listMessages(en).filter(([, text]) =>
    /you(’re| are) ready|you(’ll| will) pass/i.test(text),
  );

  expect(promises).toEqual([]);
});

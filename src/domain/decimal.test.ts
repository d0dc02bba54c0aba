import { parseDecimal } from './decimal';

it.each(['10,5', '10.5', ' 10,50 ', '\u00a010.5\n'])('reads %j as 10.5', (text) => {
  expect(parseDecimal(text)).toBe(10.5);
});

it.each(['', ' ', '10,5,1', '1.000,5', '-3', '1e1', '0x10', 'ten', ','])('rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

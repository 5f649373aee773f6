// Exact decimal arithmetic: a number is read by its printed digits and scaled to a BigInt.

/** 7.25 is the digits "725" at 2 places. Takes a number or a plain decimal text. */
function digitsOf(number) {
  const text = String(number);
  if (text.includes('e')) {
    const [mantissa, exponent] = text.split('e');
    const { digits, places } = digitsOf(mantissa);
    return { digits, places: places - Number(exponent) };
  }
  const point = text.indexOf('.');
  return { digits: text.replace('.', ''), places: point < 0 ? 0 : text.length - point - 1 };
}

/** The decimal places that hold all these numbers exactly. */
export const placesOf = (...numbers) =>
  numbers.reduce((most, number) => Math.max(most, digitsOf(number).places), 0);

export function scale(number, places) {
  const own = digitsOf(number);
  return BigInt(own.digits + '0'.repeat(places - own.places));
}

export const unscale = (units, places) => Number(`${units}e-${places}`);

/** For a positive divisor. BigInt's own division rounds a negative quotient up. */
export const floorDivide = (dividend, divisor) => dividend / divisor - (dividend % divisor < 0n ? 1n : 0n);

/** What she typed (" 7,50 ", ",5", "9.") as plain decimal text ("7.5", "0.5", "9"), or null. */
export function readDecimal(typed) {
  const [, sign, whole, fraction = ''] = /^(-?)(\d*)(?:[.,](\d*))?$/.exec(String(typed).trim()) ?? [];
  if (!whole && !fraction) return null;
  const significant = fraction.replace(/0+$/, '');
  return `${sign}${whole || '0'}${significant && '.'}${significant}`;
}

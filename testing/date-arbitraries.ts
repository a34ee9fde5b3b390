import fc from 'fast-check';

/** Pass to `fc.assert`, so that every run checks the same inputs. */
export const SEEDED_RUN = { seed: 20270108, numRuns: 300 };

/** These include fractional offsets, both sides of the date line, and transitions at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'America/St_Johns',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** The range includes 2000, which is a leap year, and 2100, which is not. */
export const instantArbitrary = fc.date({
  min: new Date('1996-01-01'),
  max: new Date('2105-01-01'),
  noInvalidDate: true,
});

const boundaryDateArbitrary = fc
  .tuple(
    fc.constantFrom(2000, 2024, 2027, 2028, 2100),
    fc.constantFrom(1, 58, 59, 60, 61, 365, 366),
  )
  .map(([year, dayOfYear]) => new Date(Date.UTC(year, 0, dayOfYear)));

/** Half of the dates are near the end of February or of a year. */
export const dateArbitrary = fc
  .oneof(instantArbitrary, boundaryDateArbitrary)
  .map((instant) => instant.toISOString().slice(0, 10));

import metadata from 'libphonenumber-js/metadata.max.json';

/**
 * Returns libphonenumber's full rules for Japan alone. The `min` set accepts a mobile number that
 * lacks a digit, and the `max` set holds every country.
 */
export function renderPhoneMetadata(): string {
  return JSON.stringify({
    version: metadata.version,
    country_calling_codes: { 81: ['JP'] },
    countries: { JP: metadata.countries.JP },
    nonGeographic: {},
  });
}

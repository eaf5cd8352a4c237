import { rawTimeZones } from '@vvo/tzdb';

import { normalizeText } from '@/utils/text';
import { getZoneCity } from '@/utils/timeZones';

export interface ZoneOption {
  name: string;
  city: string;
  description: string;
}

// The database lists only the zones of countries.
const UTC_ZONE = {
  name: 'UTC',
  countryName: 'Worldwide',
  alternativeName: 'Coordinated Universal Time',
  abbreviation: 'UTC',
  mainCities: [],
  group: [],
};

const ZONES = [...rawTimeZones, UTC_ZONE]
  .map(({ name, countryName, alternativeName, abbreviation, mainCities, group }) => ({
    name,
    city: getZoneCity(name),
    description: `${countryName} · ${alternativeName}`,
    keywords: getSearchKey(
      [name, countryName, alternativeName, abbreviation, ...mainCities, ...group].join(' '),
    ),
  }))
  .sort((first, second) => (first.city < second.city ? -1 : 1));

/**
 * Matches each word of `query` against cities, countries and zone names, ignoring accents. Zones
 * named after the query come first, or `selectedZone` while the query is empty.
 */
export function searchZones(query: string, selectedZone = ''): ZoneOption[] {
  const searchKey = getSearchKey(query);
  const matches = ZONES.filter(({ keywords }) =>
    searchKey.split(' ').every((word) => ` ${keywords}`.includes(` ${word}`)),
  );
  const cityPrefix = searchKey || getSearchKey(getZoneCity(selectedZone));
  const cityMatches = matches.filter(({ city }) => getSearchKey(city).startsWith(cityPrefix));
  return [...new Set([...cityMatches, ...matches])];
}

function getSearchKey(text: string): string {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return normalizeText(unaccentedText.replace(/[/_,-]/g, ' ')).toLowerCase();
}

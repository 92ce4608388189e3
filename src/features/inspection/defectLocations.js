import { formatDistance } from '../../common/units/format.js';

const MAX_LISTED_LOCATION_COUNT = 3;

/** "1.7, 3.5–4.3 in". Locations that round to the same text are listed once, and a long list is cut short. */
export function formatLocations(locations, units) {
  const texts = locations.map(({ startIn, endIn }) => {
    const [start, end] = [startIn, endIn].map((distanceIn) => formatDistance(distanceIn, units).value);
    return start === end ? start : `${start}–${end}`;
  });
  const uniqueTexts = [...new Set(texts)];
  const listText = `${uniqueTexts.slice(0, MAX_LISTED_LOCATION_COUNT).join(', ')} ${units}`;
  const omittedCount = uniqueTexts.length - MAX_LISTED_LOCATION_COUNT;
  return omittedCount > 0 ? `${listText} and ${omittedCount} more` : listText;
}

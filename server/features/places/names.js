import { foldText } from '#core/text.js';

// The city list holds only codes for regions, so they are named where addresses use them.
// Each entry is "code in the list, postal abbreviation if it differs: name".
const REGIONS = {
  US: `AL:Alabama,AK:Alaska,AZ:Arizona,AR:Arkansas,CA:California,CO:Colorado,CT:Connecticut,
    DE:Delaware,FL:Florida,GA:Georgia,HI:Hawaii,ID:Idaho,IL:Illinois,IN:Indiana,IA:Iowa,KS:Kansas,
    KY:Kentucky,LA:Louisiana,ME:Maine,MD:Maryland,MA:Massachusetts,MI:Michigan,MN:Minnesota,
    MS:Mississippi,MO:Missouri,MT:Montana,NE:Nebraska,NV:Nevada,NH:New Hampshire,NJ:New Jersey,
    NM:New Mexico,NY:New York,NC:North Carolina,ND:North Dakota,OH:Ohio,OK:Oklahoma,OR:Oregon,
    PA:Pennsylvania,RI:Rhode Island,SC:South Carolina,SD:South Dakota,TN:Tennessee,TX:Texas,
    UT:Utah,VT:Vermont,VA:Virginia,WA:Washington,WV:West Virginia,WI:Wisconsin,WY:Wyoming`,
  CA: `01 AB:Alberta,02 BC:British Columbia,03 MB:Manitoba,04 NB:New Brunswick,
    05 NL:Newfoundland and Labrador,07 NS:Nova Scotia,08 ON:Ontario,09 PE:Prince Edward Island,
    10 QC:Quebec,11 SK:Saskatchewan,12 YT:Yukon,13 NT:Northwest Territories,14 NU:Nunavut`,
  AU: `01 ACT:Australian Capital Territory,02 NSW:New South Wales,03 NT:Northern Territory,
    04 QLD:Queensland,05 SA:South Australia,06 TAS:Tasmania,07 VIC:Victoria,08 WA:Western Australia`,
  GB: 'ENG:England,SCT:Scotland,WLS:Wales,NIR:Northern Ireland',
};

const COUNTRY_NICKNAMES = { US: 'USA America', GB: 'UK Great Britain', AE: 'UAE', NL: 'Holland' };

/** What else GeoNames calls each town (CC BY 4.0), as written by scripts/pack-place-names.js. */
export const OTHER_NAMES_FILE = new URL('./otherNames.tsv.gz', import.meta.url);

const SHORT_FORMS = { saint: 'st', sankt: 'st', sainte: 'ste', mount: 'mt', fort: 'ft' };

/** A name as words without case, accents or punctuation: "St.-Étienne" is "st etienne". */
export const placeKey = (name) =>
  foldText(name)
    .replace(/\b(\w)\.(?=\w\b)/g, '$1')
    .replace(/[.,()/–-]+/g, ' ')
    .replace(/ +/g, ' ')
    .trim();

/** The key, and the same with "Saint" for "St" and the like, or the other way round. */
export function spellings(key) {
  const swap = (pairs) => key.replace(/\S+/g, (word) => pairs.get(word) ?? word);
  const pairs = Object.entries(SHORT_FORMS);
  const reversed = pairs.map(([long, short]) => [short, long]).reverse();
  return new Set([key, swap(new Map(pairs)), swap(new Map(reversed))]);
}

/** A region's `label`, and the `words` by which someone might name it after a town. */
export function describeRegion(country, code, countryName) {
  const [codes = code, name] =
    REGIONS[country]
      ?.split(/,\s*/)
      .find((entry) => entry.split(/[ :]/)[0] === code)
      ?.split(':') ?? [];
  const words = [name, codes, countryName, country, COUNTRY_NICKNAMES[country]].join(' ');
  return {
    country,
    label: name ? `${name}, ${countryName}` : countryName,
    words: ` ${placeKey(words)} `,
  };
}

import { disassembleCompleteCharacter, romanize } from 'es-hangul';

import type { Language } from '../language';

/** Generic endings, which are translated as on Korean road signs. Longer endings come first. */
const ENGLISH_BY_SUFFIX = Object.entries({
  자연휴양림: 'Recreation Forest',
  해수욕장: 'Beach',
  민속시장: 'Folk Market',
  전통시장: 'Traditional Market',
  국립공원: 'National Park',
  페스티벌: 'Festival',
  오일시장: 'Five-Day Market',
  오일장: 'Five-Day Market',
  전망대: 'Observatory',
  박물관: 'Museum',
  미술관: 'Art Museum',
  기념관: 'Memorial Hall',
  수목원: 'Arboretum',
  저수지: 'Reservoir',
  시장: 'Market',
  축제: 'Festival',
  해변: 'Beach',
  등대: 'Lighthouse',
  공원: 'Park',
  계곡: 'Valley',
  폭포: 'Falls',
  동굴: 'Cave',
  마을: 'Village',
});

const HANGUL_WORD = /[가-힣]+/g;

/** Names keep the "h" after ㄱ, ㄷ or ㅂ, as in Mukho, which `romanize` merges into the consonant. */
function splitBeforeAspirate(word: string): string[] {
  const letters = Array.from(word, disassembleCompleteCharacter);
  const index = letters.findIndex(
    (letter, at) =>
      letter?.choseong === 'ㅎ' && /^[ㄱㄷㅂ]$/.test(letters[at - 1]?.jongseong ?? ''),
  );
  return index < 0 ? [word] : [word.slice(0, index), ...splitBeforeAspirate(word.slice(index))];
}

function romanizeWord(word: string): string {
  const romanized = splitBeforeAspirate(word).map(romanize).join('');
  return romanized.charAt(0).toUpperCase() + romanized.slice(1);
}

function translateWord(word: string): string {
  const [suffix, english] = ENGLISH_BY_SUFFIX.find(([ending]) => word.endsWith(ending)) ?? [];
  if (!suffix || !english) return romanizeWord(word);
  const stem = word.slice(0, -suffix.length);
  return stem ? `${romanizeWord(stem)} ${english}` : english;
}

export function hasHangul(text: string): boolean {
  return text.search(HANGUL_WORD) >= 0;
}

/** In English, "북평시장" is "Bukpyeong Market". */
export function getPlaceName(name: string, language: Language): string {
  if (language === 'ko') return name;
  return name
    .replace(/([A-Za-z\d])(?=[가-힣])|([가-힣])(?=[A-Za-z\d([])/g, '$1$2 ')
    .replace(HANGUL_WORD, translateWord);
}

/** In English, "동해시" is "Donghae". */
export function getDistrictName(district: string, language: Language): string {
  return getPlaceName(
    language === 'ko' ? district : district.replace(/(..)[시군]$/, '$1'),
    language,
  );
}

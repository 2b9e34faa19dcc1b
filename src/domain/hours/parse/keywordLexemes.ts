import { createLexeme, type Keyword, type Lexeme, type Punctuation } from './token';

/** An earlier entry wins over a later one that starts at the same position. */
const KEYWORDS: [Keyword | Punctuation, string][] = [
  ['neverClosed', '(?:연중 ?)?무휴|휴[무관]일? ?없[음이]|^없음'],
  [
    'suspended',
    '(?:현재|임시|잠정|무기한) ?(?:휴[관장업]|폐쇄|운영 ?중단) ?중(?![가-힣])|휴[관장업] ?중(?![가-힣])',
  ],
  [
    'nextWorkday',
    '(?:(?:다음 ?날?|익일)의? ?)?(?:첫 ?(?:번 ?째)? ?)?비공휴일|(?:다음 ?날?의?|익일|첫) ?(?:첫 ?)?(?:번 ?째 ?)?평일',
  ],
  ['nextDay', '다음 ?날|익일'],
  [
    'condition',
    '(?<=일 ?)(?:[인일의] ?(?:경우|때|시)|이면|[과와] ?겹[치칠친]는?(?: ?경우)?|시(?![가-힣]))',
  ],
  [
    'break',
    '휴게(?![소실])|휴식|점심|중식|브레이크 ?타임|break ?time|준비 ?시간|점검|정비|청소|소독',
  ],
  [
    'closed',
    '(?:정기 ?)?(?:휴[무관장원업궁항실]일?|쉬는 ?날|쉼)|정기 ?휴일|미운영|미개방|운휴|폐쇄|폐문|통제|금지|불가|제한|없음|않음|중단',
  ],
  ['open', '정상 ?(?:운영|개관|영업|개장|개방|운행)|개[관원](?!기념)|이용 ?가능'],
  ['except', '제외한?|이외|(?<![가-힣]|그 )외(?![가-힣])|아닌'],
  ['only', '(?<=[일말월에간])만 ?(?:운영|개방|개관|영업|개장|이용|관람)|한하여'],
  ['deadline', '마감|마지막|최종|라스트 ?오더|종료'],
  ['entry', '입장|매표소?|발권|입산|탑승|접수|티켓|주문'],
  [
    'lodging',
    '숙박|숙소|객실|입실|퇴실|체크 ?인|체크 ?아웃|야영|캠핑|카라반|펜션|민박|글램핑|숲속의 ?집|휴양관',
  ],
  ['notVisiting', '미사(?![가-힣]{2})|예배|법회|사무[실소]|문의|상담|경매'],
  ['varies', '상이|다름|다르|변동|변경|탄력|유동'],
  ['proviso', '(?<![가-힣])(?:단|다만)(?![가-힣]),?'],
  ['(', String.raw`\(`],
  [')', String.raw`\)`],
  ['[', String.raw`\[`],
  [']', String.raw`\]`],
  ['※', '※'],
  ['-', '-'],
  [':', ':'],
  ['separator', '[,/·+]|및|또는'],
];

/** Words that neither name a facility nor change a rule. */
const FILLER =
  '매[주월달년일]|연중|평시|평상시|기본|정기|음력|양력|당해|당일|기간|시즌|시간|운영|이용|관람|영업|개방|개장|오픈|단축|연장|가능|안내|경우|포함|까지';
const PARTICLE = '(?:에는|에도|[은는이가을를의에과와도그중])(?![가-힣])';

export const KEYWORD_LEXEMES: Lexeme[] = [
  ...KEYWORDS.map(([kind, source]) => createLexeme(source, () => ({ kind }))),
  createLexeme(`${FILLER}|${PARTICLE}|[^가-힣a-z\\d]`, () => null),
];

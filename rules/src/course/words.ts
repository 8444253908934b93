// Course names reduced to plain words, so that different spellings of one name compare equal.

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ヶ: 'ケ',
};

const SHORT_FORMS = new Map(
  Object.entries({ saint: 'st', sainte: 'st', sankt: 'st', sint: 'st', mount: 'mt', fort: 'ft' }),
);

/** "Golf", "club" and the like in scripts that put no spaces between words; longer ones first. */
const UNSPACED_FILLER =
  /(ゴルフ場|ゴルフ|カントリー|カンツリー|クラブ|倶楽部|コース|골프장|골프|컨트리|클럽|코스|高尔夫球?[场会]?|高爾夫球?[場會]?|俱乐部|俱樂部|สนามกอล์ฟ)/g;

const FILLER = new Set(
  `golf golfe club klub clube course courses country links gc cc gk the and at of de del di da do du la le el
  golfclub golfplatz golfanlage golfpark golfklubb golfklub golfbana golfbane golfbaan campo circolo гольф клуб`.split(
    /\s+/,
  ),
);

/** Thai, kana, Chinese characters and Hangul. */
const UNSPACED_RUN = /([\u0e01-\u0e5b\u3005\u30a1-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3]+)/g;

const HIRAGANA_TO_KATAKANA = 0x60;

/** Lower-cases, removes accents and apostrophes, maps hiragana to katakana, and separates unspaced scripts. */
function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’`]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\u3041-\u3096]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(UNSPACED_RUN, ' $1 ')
    .replace(UNSPACED_FILLER, ' $1 ');
}

/** Lower case, with no accents or punctuation. */
export function plainWords(text: string): string[] {
  const needsFolding = /[^\w .,&()-]/.test(text);
  return (needsFolding ? foldUnicode(text) : text.toLowerCase()).split(/[^\p{L}\p{M}\p{N}]+/u).filter(Boolean);
}

export function shortForm(word: string): string {
  return SHORT_FORMS.get(word) ?? word;
}

export function isFiller(word: string): boolean {
  return FILLER.has(word) || word.replace(UNSPACED_FILLER, '') === '';
}

export function startsFiller(word: string): boolean {
  return [...FILLER].some((filler) => filler.startsWith(word));
}

export function isUnspaced(word: string): boolean {
  return word.search(UNSPACED_RUN) === 0;
}

/** The words that tell one course from another; none for a name like "Golf Club". */
export function tellingWords(name: string): string[] {
  return plainWords(name)
    .filter((word) => !isFiller(word))
    .map(shortForm);
}

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every spelling that is one slip of the thumb away: a letter dropped, added, changed or swapped with the next. */
export function nearSpellings(word: string): string[] {
  if (word.length < 4 || word.length > 20 || isUnspaced(word)) return [];
  return [...word, ''].flatMap((_, at) => {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    return [
      head + tail.slice(1),
      head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2),
      ...ALPHABET.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  });
}

import { nearSpellings, plainWords, tellingWords } from '@parlark/rules/course/words';
import { LIMITS } from '@parlark/rules/limits';

const OTHER_GAMES =
  /\b(mini|miniature?|midget|crazy|adventure|abenteuer|disc|disk|frisbee|foot|fussball|soccer|swin|putt putt) ?golf|\bgolf (miniature|indoor)|\bputt putt\b|\bmini ?putt|\bindoor\b|\bsimulator\b|\btopgolf\b|(パーク|グラウンド|グランド|マレット|ターゲットバード|パター|ミニ) ゴルフ(?! (クラブ|倶楽部))|(파크|미니|그라운드) 골프|골프 존(?!카운티)|스크린|мини гольф/;

const PRACTICE =
  /\bdriving ?range|\bgolf range\b|^range$|\bpractice\b|\b(putting|chipping)\b|\bcampo (de )?pra[ct]+icas?\b|\bubungs(platz|anlage|wiese)|練習|练习|연습/;

/** "Twin Brooks Golf Course and Driving Range" is a course. */
const ALSO_A_COURSE = /(golf|course|club|links)\s*(&|and|\+|\/)\s*(driving|practice|golf range)/i;

/** Mappers often tag a single hole, tee or bunker as a course: "Hole 3", "H14", "3rd tee box", "#6 Black". */
const PART_WORD =
  /^([ht]?\d{1,2}(st|nd|rd|th)?|hole|loch|bahn|trou|hoyo|buca|hal|hull|green|tees?|box|fairway|rough|bunker|sand|trap)$/;
const PART_DETAIL = /^(no|black|blue|white|red|yellow|gold)$/;
const ONE_HOLE = /\b(hole|green|fairway) (no )?\d{1,2}$/;

const BUILDING = /\b(club ?house|pro ?shop)( at)?\b|クラブハウス|클럽하우스/gi;

const NO_NAME = /^(unnamed|unknown|untitled|noname|(sub|grand)?totals?)$/;

/** Words that set apart courses of one club. */
const MARKER =
  /^(\d+|i{1,3}|iv|[abc]|north|south|east|west|nord|sud|est|ouest|ost|norte|sur|este|oeste|old|new|upper|lower|red|blue|black|white|yellow|gold|silver|par|pitch|executive|academy|short|championship|junior|little|kurzplatz|[東西南北新旧동서남북])$/;

export function isNotACourse(name: string): boolean {
  const words = plainWords(name);
  const plain = words.join(' ');
  const isPart =
    words.some((word) => PART_WORD.test(word)) && words.every((word) => PART_WORD.test(word) || PART_DETAIL.test(word));
  return (
    isPart || ONE_HOLE.test(plain) || OTHER_GAMES.test(plain) || (PRACTICE.test(plain) && !ALSO_A_COURSE.test(name))
  );
}

/** Text fit to store and show, or undefined when there is none. */
export function tidy(text: string | undefined): string | undefined {
  const spaced = text?.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return spaced?.normalize().slice(0, LIMITS.courseNameLength.max).toWellFormed() || undefined;
}

/** Undefined for a name that names nothing, such as "Golf Course" or "Clubhouse". */
export function realName(text: string | undefined): string | undefined {
  const name = tidy(tidy(text)?.replace(BUILDING, '')) ?? '';
  const telling = tellingWords(name).join('');
  // The Country Club and The Links are real.
  return (telling !== '' && !NO_NAME.test(telling)) || /^the \w/i.test(name) ? name : undefined;
}

export type Likeness = 'identical' | 'sameWords' | 'close' | 'unrelated' | 'siblings';

export function compareNames(a: string, b: string): Likeness {
  if (plainWords(a).join('') === plainWords(b).join('')) return 'identical';
  const [shorter = [], longer = []] = [a, b].map(tellingWords).sort((x, y) => x.length - y.length);
  if (shorter.join('') === longer.join('')) return 'sameWords';

  const extra = longer.filter((word) => !shorter.includes(word));
  const missing = shorter.filter((word) => !longer.includes(word));
  if ([...extra, ...missing].some((word) => MARKER.test(word))) return 'siblings';
  if (missing.length === 0) return extra.length === 0 ? 'sameWords' : 'close';
  const isMisspelt = (word: string): boolean =>
    extra.some((other) => other[0] === word[0] && nearSpellings(word).includes(other));
  return missing.every(isMisspelt) ? 'close' : 'unrelated';
}

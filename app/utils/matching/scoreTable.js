// The matcher's hot loop: how many of a patch's points meet a like edge, at every shift.
// With no JIT each operation costs the same however wide it is, so 32 shifts are counted
// at once, in six words that hold one bit of each count (Harley and Seal's method).
"worklet";

export const WORD = 32;
/** Points are counted this many at a time. */
export const GROUP = 8;
const PLANES = 6;

/**
 * The scores of `columns` by `rows` shifts, from the `first`, in pixels along the rows.
 * `offsets` are the points' words with no shift: whole groups of them, and fewer than 64.
 */
export function scoreTable({ words, width }, offsets, first, columns, rows) {
  const wordsAcross = Math.ceil(columns / WORD);
  const planes = new Int32Array(wordsAcross * rows * PLANES);
  const count = offsets.length;
  for (let row = 0, to = 0; row < rows; row++)
    for (let word = 0; word < wordsAcross; word++, to += PLANES) {
      const at = (first + row * width + word * WORD) << 3;
      let ones = 0;
      let twos = 0;
      let fours = 0;
      let eights = 0;
      let sixteens = 0;
      let thirtyTwos = 0;
      for (let point = 0; point < count; point += 8) {
        let a = words[at + offsets[point]];
        let b = words[at + offsets[point + 1]];
        let odd = a ^ b;
        let two = (a & b) | (odd & ones);
        ones ^= odd;
        a = words[at + offsets[point + 2]];
        b = words[at + offsets[point + 3]];
        odd = a ^ b;
        b = (a & b) | (odd & ones);
        ones ^= odd;
        odd = two ^ b;
        const four = (two & b) | (odd & twos);
        twos ^= odd;
        a = words[at + offsets[point + 4]];
        b = words[at + offsets[point + 5]];
        odd = a ^ b;
        two = (a & b) | (odd & ones);
        ones ^= odd;
        a = words[at + offsets[point + 6]];
        b = words[at + offsets[point + 7]];
        odd = a ^ b;
        b = (a & b) | (odd & ones);
        ones ^= odd;
        odd = two ^ b;
        b = (two & b) | (odd & twos);
        twos ^= odd;
        odd = four ^ b;
        a = (four & b) | (odd & fours);
        fours ^= odd;
        b = a & eights;
        eights ^= a;
        thirtyTwos |= b & sixteens;
        sixteens ^= b;
      }
      planes[to] = ones;
      planes[to + 1] = twos;
      planes[to + 2] = fours;
      planes[to + 3] = eights;
      planes[to + 4] = sixteens;
      planes[to + 5] = thirtyTwos;
    }
  return { planes, wordsAcross, columns, rows };
}

export function scoreAt({ planes, wordsAcross }, column, row) {
  // A shift's count is taken modulo 32, which picks the column's bit.
  const at = (row * wordsAcross + (column >> 5)) * 6;
  return (
    ((planes[at] >> column) & 1) |
    (((planes[at + 1] >> column) & 1) << 1) |
    (((planes[at + 2] >> column) & 1) << 2) |
    (((planes[at + 3] >> column) & 1) << 3) |
    (((planes[at + 4] >> column) & 1) << 4) |
    (((planes[at + 5] >> column) & 1) << 5)
  );
}

/** Each shift that scores `least` or more, as its column, row and score in turn. */
export function scoresFrom({ planes, wordsAcross, columns, rows }, least) {
  const found = [];
  if (least >> PLANES) return found;
  // A score is enough if adding its shortfall from 64 carries out of the top bit.
  const lack = (1 << PLANES) - least;
  const { clz32 } = Math;
  for (let at = 0, word = 0; word < wordsAcross * rows; word++, at += PLANES) {
    const a = planes[at];
    const b = planes[at + 1];
    const c = planes[at + 2];
    const d = planes[at + 3];
    const e = planes[at + 4];
    const f = planes[at + 5];
    let bits = lack & 2 ? b | (a & -(lack & 1)) : b & a & -(lack & 1);
    bits = lack & 4 ? bits | c : bits & c;
    bits = lack & 8 ? bits | d : bits & d;
    bits = lack & 16 ? bits | e : bits & e;
    bits = lack & 32 ? bits | f : bits & f;
    for (; bits; bits &= bits - 1) {
      const bit = 31 - clz32(bits & -bits);
      const column = (word % wordsAcross) * WORD + bit;
      if (column >= columns) break;
      found.push(
        column,
        (word / wordsAcross) | 0,
        ((a >> bit) & 1) |
          (((b >> bit) & 1) << 1) |
          (((c >> bit) & 1) << 2) |
          (((d >> bit) & 1) << 3) |
          (((e >> bit) & 1) << 4) |
          (((f >> bit) & 1) << 5),
      );
    }
  }
  return found;
}

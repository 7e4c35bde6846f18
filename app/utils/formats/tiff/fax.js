// CCITT's codings of black and white. A row is the list of its edges, of which the
// first leads from white to black.
import { damagedFileError } from "../refusals";
import { HORIZONTAL, MODES, PASS, RUNS } from "./faxCodes";

const LONGEST_CODE = 13;
const END_OF_LINE_ZEROS = 11;

function createBitReader(input) {
  let position = 0;
  function bit() {
    const byte = input[position >> 3];
    if (byte === undefined) throw damagedFileError("TIFF");
    return (byte >> (7 - (position++ & 7))) & 1;
  }
  return {
    bit,
    code(table) {
      for (let key = 1, length = 0; length < LONGEST_CODE; length++) {
        key = key * 2 + bit();
        const meaning = table.get(key);
        if (meaning !== undefined) return meaning;
      }
      throw damagedFileError("TIFF");
    },
    skipEndOfLine() {
      for (let zeros = 0; zeros < END_OF_LINE_ZEROS;)
        zeros = bit() ? 0 : zeros + 1;
      while (bit() === 0);
    },
    skipToByte() {
      position = Math.ceil(position / 8) * 8;
    },
  };
}

/** Two edges in one place are none. */
function addEdge(edges, x) {
  if (edges[edges.length - 1] === x) edges.pop();
  else edges.push(x);
  return x;
}

/** Reads a run that starts at `x`, and gives where it ends. */
function addRun(reader, edges, x) {
  const length = reader.code(RUNS[edges.length % 2]);
  return length < 64
    ? addEdge(edges, x + length)
    : addRun(reader, edges, x + length);
}

function readRuns(reader, width) {
  const edges = [];
  for (let x = 0; x < width;) x = addRun(reader, edges, x);
  return edges;
}

function readChanges(reader, width, above) {
  const edges = [];
  for (let x = -1, next = 0; x < width;) {
    while (above[next] <= x) next++;
    // The next edge above that leads to the same colour as ours will.
    const match = next + ((next ^ edges.length) & 1);
    const mode = reader.code(MODES);
    if (mode === PASS) x = above[match + 1] ?? width;
    else if (mode === HORIZONTAL)
      x = addRun(reader, edges, addRun(reader, edges, Math.max(x, 0)));
    else x = addEdge(edges, (above[match] ?? width) + mode);
  }
  return edges;
}

function drawRow(row, edges, width) {
  for (let at = 0; at < edges.length; at += 2)
    for (let x = edges[at], end = edges[at + 1] ?? width; x < end; x++)
      row[x >> 3] |= 128 >> (x & 7);
}

export function createFaxDecoder(input, output, page) {
  const { compression, blockWidth: width } = page;
  const reader = createBitReader(input);
  let edges = [];
  let filled = 0;

  function readRow() {
    if (compression === "Huffman") reader.skipToByte();
    if (compression === "Group 3") reader.skipEndOfLine();
    const followsRowAbove =
      compression === "Group 4" ||
      (page.hasTwoDimensionalRows && reader.bit() === 0);
    return followsRowAbove
      ? readChanges(reader, width, edges)
      : readRuns(reader, width);
  }

  return (end) => {
    while (filled < end) {
      edges = readRow();
      if (edges.at(-1) > width) throw damagedFileError("TIFF");
      drawRow(output.subarray(filled), edges, width);
      filled += Math.ceil(width / 8);
    }
    return filled;
  };
}

// The most that each coding can make of one stored byte. A file that claims more
// is damaged, and is refused before memory is set aside for it.
export const MAX_EXPANSION = {
  none: 1,
  PackBits: 64,
  Deflate: 1032,
  // A code of 12 bits stands for at most 4096 bytes.
  LZW: 2731,
  // In pixels: a block of 64 takes at least a bit.
  JPEG: 512,
};

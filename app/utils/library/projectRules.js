export const FREE_PROJECT_LIMIT = 3;
const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 500;

// Composed code points, so that é, a rare Chinese character or an emoji counts as one.
const lengthOf = (text) => [...text.normalize()].length;

// The last two are the blank Braille cell, and the mark that dictation leaves.
const INVISIBLE =
  /^[\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\ufffc]*$/u;

/** The text as typed, less the spaces around it; empty if none of it can be seen. */
const trimmed = (text) => (INVISIBLE.test(text) ? "" : text.trim());

export function mayCreateProject(isPro, projectCount) {
  return isPro || projectCount < FREE_PROJECT_LIMIT;
}

export function normalizeDetails({ name, note }) {
  return { name: trimmed(name), note: trimmed(note) || null };
}

/** A message for each field that breaks a rule. */
export function validateDetails(details) {
  const { name, note } = normalizeDetails(details);
  const errors = {};
  const check = (field, text, limit) => {
    if (lengthOf(text) > limit)
      errors[field] =
        `The ${field} can have ${limit} characters. This one has ${lengthOf(text)}.`;
  };
  if (!name) errors.name = "Give the project a name.";
  check("name", name, MAX_NAME_LENGTH);
  check("note", note ?? "", MAX_NOTE_LENGTH);
  return errors;
}

"""Unicode rules for wheel names, option labels and search queries."""

import unicodedata

import regex

TABS_AND_LINE_BREAKS = regex.compile(r"[\t\n\v\f\r\u0085\u2028\u2029]+")
FORBIDDEN_CHARACTER = regex.compile(r"[\p{Control}\p{Surrogate}\u2028\u2029]")
VISIBLE_CHARACTER = regex.compile(r"[^\p{White_Space}\p{Default_Ignorable_Code_Point}]")

# Unicode White_Space without the forbidden characters, plus U+FEFF.
TRIMMED_CHARACTERS = (
    " \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u202f\u205f\u3000\ufeff"
)

# Only the generic accents. Other combining marks, such as Japanese voicing marks and Indic vowel
# signs, distinguish words.
IGNORED_CHARACTERS = regex.compile(r"[\u0300-\u036f\p{Default_Ignorable_Code_Point}]")

# Characters that have no Unicode decomposition. Phone keyboards type U+2019 for an apostrophe.
ASCII_EQUIVALENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "\u0131": "i", "æ": "ae", "œ": "oe", "\u2019": "'"}
)


def normalize_text(text: str, max_length: int) -> str:
    """Return `text` in NFC and trimmed.

    Raises ValueError for a forbidden character, or for more than `max_length` code points.
    """
    if match := FORBIDDEN_CHARACTER.search(text):
        raise ValueError(
            "must not contain control characters, line breaks or lone surrogates, "
            f"got U+{ord(match.group()):04X}"
        )
    normalized = unicodedata.normalize("NFC", text).strip(TRIMMED_CHARACTERS)
    if len(normalized) > max_length:
        raise ValueError(f"must have at most {max_length} code points, got {len(normalized)}")
    return normalized


def replace_line_breaks(text: str) -> str:
    """Replace each run of tabs and line breaks with one space."""
    return TABS_AND_LINE_BREAKS.sub(" ", text)


def is_blank(text: str) -> bool:
    return VISIBLE_CHARACTER.search(text) is None


def fold_text(text: str) -> str:
    """Remove differences of case, accents, width, invisible characters and spacing.

    `Wheel.search_name` stores the result, so a change here needs a data migration.
    """
    # Decomposition comes first because it can produce uppercase letters: U+2122 becomes "TM".
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = IGNORED_CHARACTERS.sub("", decomposed).translate(ASCII_EQUIVALENTS)
    return " ".join(unicodedata.normalize("NFC", unaccented).split())

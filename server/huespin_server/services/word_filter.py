"""Whole-word filter for wheel names and option labels.

The word list is the English list of badwords-py (MIT, FlacSy and contributors). It includes
entries from the List of Dirty, Naughty, Obscene and Otherwise Bad Words (CC BY 4.0) and from
washyourmouthoutwithsoap (MIT, Andrew Sliwinski).
"""

import tomllib
from importlib.resources import files

import regex
from badwords import Options, ProfanityFilter

from huespin_server.errors import ErrorCode, MarketError
from huespin_server.schemas import WheelContent
from huespin_server.text import fold_text

ALLOWLIST = tomllib.loads(files(__package__).joinpath("allowlist.toml").read_text("utf-8"))
ALLOWED_PHRASE = regex.compile(r"\b\L<phrases>\b", phrases=ALLOWLIST["phrases"])
WORD = regex.compile(r"[\p{Latin}0-9]+")
DIGITS = regex.compile(r"[0-9]+")
# A number with a one-letter unit, such as "45s", is not a digit substitution.
QUANTITY = regex.compile(r"\b[0-9]+[a-z]\b")


def create_profanity_filter() -> ProfanityFilter:
    profanity_filter = ProfanityFilter()
    profanity_filter.init(["en"], options=Options(leetspeak=True, collapse_repeats=True))
    profanity_filter.add_whitelist(ALLOWLIST["words"])
    return profanity_filter


PROFANITY_FILTER = create_profanity_filter()


def contains_blocked_word(text: str) -> bool:
    # The library ignores punctuation inside a word, so it would read "who're" as one word.
    words = " ".join(WORD.findall(fold_text(text)))
    words = QUANTITY.sub("", ALLOWED_PHRASE.sub("", words))
    # The library reads 1 as "i" only, and every digit as a letter, even in a numeric suffix.
    variants = [words, words.replace("1", "l"), DIGITS.sub(" ", words)]
    return any(PROFANITY_FILTER.is_profane_many(variants))


def check_content(content: WheelContent) -> None:
    """Raise MarketError, naming the first field of `content` that contains a blocked word."""
    text_by_field = {"name": content.name}
    for index, option in enumerate(content.options):
        text_by_field[f"options.{index}.label"] = option["label"]

    for field, text in text_by_field.items():
        if contains_blocked_word(text):
            raise MarketError(ErrorCode.CONTENT_REJECTED, f"{field}: contains a blocked word")

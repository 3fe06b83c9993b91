import re
import secrets

# Omits i, l, o, 0 and 1, which are confused when an address is copied by hand.
ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
CODE_LENGTH = 13
CODE_PATTERN = re.compile(f"[{ALPHABET}]{{{CODE_LENGTH}}}")


def generate_code() -> str:
    """Return 64 random bits as a URL path segment."""
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))

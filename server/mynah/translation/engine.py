"""The child process that runs the models: `python -m mynah.translation.engine CACHE_SIZE`.

Each input line is the JSON array `[text, model directories]`, and each output line a JSON string.
"""

import json
import sys
from functools import lru_cache
from pathlib import Path

from mynah.translation.model import TranslationModel


def serve_requests(cache_size: int) -> None:
    load_model = lru_cache(cache_size)(TranslationModel)
    for line in sys.stdin:
        text, model_directories = json.loads(line)
        for directory in model_directories:
            text = load_model(Path(directory)).translate_text(text)
        print(json.dumps(text), flush=True)


if __name__ == "__main__":
    serve_requests(int(sys.argv[1]))

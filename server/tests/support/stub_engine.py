"""Speaks the translation engine's protocol. The text "hang" blocks it, and "crash" ends it."""

import json
import signal
import sys

for line in sys.stdin:
    text, _model_directories = json.loads(line)
    if text == "hang":
        signal.pause()
    if text == "crash":
        sys.exit(1)
    print(json.dumps(text.upper()), flush=True)

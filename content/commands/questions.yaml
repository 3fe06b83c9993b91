replies:
  cancelled:
    - Okay, I'll leave it.
    - No problem. Nothing's changed.
    - All right, leaving that as it is.
  unclearChoice:
    - I didn't catch which you meant. Pick one below, or say "stop".
    - Sorry, which was that? Tap one below, or say "stop".
  unclearNumber:
    - I just need the number, like 3. Or say "never mind".
    - How many was that, as a number? "Never mind" works too.

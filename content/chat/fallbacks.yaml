- id: fallbacks.question
  match: ['^(<questionWord>|<auxiliary>)']
  replies:
    - I don't know that one, and I'd rather not guess. What got you wondering?
    - That's beyond what I know. What's your own guess?
    - You've found a gap in what I know. What made you think of it?
- id: fallbacks.statement
  replies:
    - I'm listening. Tell me a bit more?
    - Go on, I'd like to hear more about that.
    - I see. How do you feel about it?

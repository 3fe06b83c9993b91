- prompt: Which task is easiest to start and finish?
  options:
  - Answer questions 1 to 4 after supper
  - Revise the whole of history this week
  - Work harder at English
  - Study for as long as possible
  correctIndex: 0
  explanation: It says exactly what to do and when, and has a clear end.
- prompt: What is the best use of ten minutes in a queue?
  options:
  - Beginning a long essay
  - Starting a difficult new chapter
  - Sitting a past paper
  - Going through some flashcards
  correctIndex: 3
  explanation: Short recall tasks fit small scraps of time and survive interruption.
- prompt: Why leave some free periods out of your timetable?
  options:
  - So that the plan looks easier
  - Because studying daily is harmful
  - So that lost sessions can be made up
  - Because hard subjects need no plan at all
  correctIndex: 2
  explanation: Something unexpected happens in most weeks.
- prompt: You keep delaying an essay. What is most likely to help?
  options:
  - Agreeing to work for only five minutes
  - Waiting until you feel inspired
  - Planning a whole day for it later
  - Tidying your books first
  correctIndex: 0
  explanation: A very small start gets you past the hardest moment.
- prompt: You do four blocks of 25 minutes, with a break of 5 minutes between each pair. How long does it all take?
  options:
  - 100 minutes
  - 120 minutes
  - 115 minutes
  - 105 minutes
  correctIndex: 2
  explanation: 'Four blocks have three breaks between them: 4 × 25 + 3 × 5 = 115.'

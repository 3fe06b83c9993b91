patterns:
  start: |
    (quiz|test|drill|examine) (me|my knowledge)( again| small)?( (on|in|about|of|with|for) {subject})?
    (<give>|ask me|start|begin|set me|(let us|can we|can i|i want to|i wan) (do|have|take|play|start|try)) (<some> )?(quick |short |little )?<quiz>( (on|in|about|from) {subject})?
    (give me|ask me|start|(let us|can we) (do|have|play)) (<some> )?(quick |short )?{subject} quiz
    ((ask|give|set) me|set) (<some> |<number> )?questions?( for me)? (on|in|from) {subject}
    (a )?quiz( time)?( (on|about) {subject})?
  # These are ordinary talk unless a course teaches the subject.
  startIfTaught: |
    (ask|give) me (<some> )?questions? about {subject}
    (ask|give) me (<some> )?(?!<some> |more ){subject} questions?
    (i want to|let us|can (i|we)) (practice|practise) {subject}
    (?=\w+ quiz$){subject} quiz
replies:
  askSubject:
    - Gladly. Which subject shall I quiz you on?
    - Let's do it. What subject would you like?
  unknownSubject:
    - I have no questions on {subject} yet. My courses cover computing, business, marketing, money and study skills. Which shall we try?
    - That one isn't in my courses, sorry. I can do computing, business, marketing, money or study skills. Which would you like?
  first:
    - "Here we go, {total} questions.\n\n{question}"
    - "{total} questions, and no pressure.\n\n{question}"
  correct:
    - "That's right! {explanation}"
    - Correct. {explanation}
    - Yes, well done. {explanation}
    - Spot on. {explanation}
  incorrect:
    - Not quite. It's “{answer}”. {explanation}
    - Good try, but it's “{answer}”. {explanation}
    - That one's “{answer}”. {explanation}
  skipped:
    - No shame in that. It's “{answer}”. {explanation}
    - The answer is “{answer}”. {explanation}
  next:
    - "{feedback}\n\n{question}"
  finishedWell:
    - "{feedback}\n\nYou got {score} out of {total}. You know your stuff!"
    - "{feedback}\n\nThat's {score} out of {total}. Really well done."
  finished:
    - "{feedback}\n\nYou got {score} out of {total}. Every miss is one you'll know next time."
    - "{feedback}\n\nThat's {score} out of {total}. A look at the lessons and it'll climb."
  stopped:
    - We'll stop there. You got {score} out of {total}.
    - Okay, pens down. That's {score} out of {total}.
  stoppedAtStart:
    - No problem. Say "quiz me" whenever you're ready.
    - Okay, another time.

- prompt: You have two hours to give to a topic that will be examined next month. Which plan is best?
  options:
  - Two hours without a break tonight
  - Four half hours on days spread apart
  - Two hours on the night before the exam
  - Four half hours on the same day
  correctIndex: 1
  explanation: Returning after some forgetting makes the memory last longer.
- prompt: Which is the best question for a flashcard?
  options:
  - What is in chapter four?
  - What gas do plants take in to make food?
  - Can you describe everything about plants?
  - Do you know about leaves?
  correctIndex: 1
  explanation: It has one clear answer, so you can tell whether you were right.
- prompt: You miss a card from the third bundle. Where does it go?
  options:
  - Into the second bundle
  - Back into the third bundle
  - Out of the set
  - Into the first bundle
  correctIndex: 3
  explanation: A forgotten card needs daily practice again.
- prompt: You have recalled a fact correctly at several reviews. What should happen to the gap before the next one?
  options:
  - It should get shorter
  - It should stay at one day
  - It should get longer
  - There should never be another
  correctIndex: 2
  explanation: A stronger memory fades more slowly, so it can wait.
- prompt: You miss the same card every day for a week. What is the best step?
  options:
  - Move it up anyway
  - Read it fifty times tonight
  - Get the idea explained and rewrite the card
  - Throw it away
  correctIndex: 2
  explanation: Repeated failure often means that the idea is unclear or the card asks too much.

- prompt: Which instruction is most useful to a beginner?
  options:
  - Fry for three minutes on each side
  - Fry until it seems about ready to you
  - Fry it in the usual way
  - Fry it nicely
  correctIndex: 0
  explanation: It can be followed and checked without any experience.
- prompt: You have explained a task and shown it twice. What comes next?
  options:
  - Watch the learner do it
  - Leave the learner alone with it
  - Begin teaching another task
  - Ask the learner to work faster
  correctIndex: 0
  explanation: Guided practice reveals what was missed and builds the skill.
- prompt: Why give the reason for each step?
  options:
  - It removes the need for practice
  - People keep steps whose purpose they know
  - It makes the checklist shorter
  - It shows who is in charge
  correctIndex: 1
  explanation: A step that seems pointless is soon left out.
- prompt: A worker fills bags with 1,100 grams in place of 1,000. How many bags are lost from a sack of 55,000 grams?
  options:
  - '10'
  - '50'
  - '1'
  - '5'
  correctIndex: 3
  explanation: The sack should fill 55 bags but fills only 50.
- prompt: Only one employee can operate the till. What is the best response?
  options:
  - Forbid that employee to take leave
  - Train a second person to use it
  - Close whenever she is away
  - Buy a second till
  correctIndex: 1
  explanation: Cross-training keeps the work going when someone is absent.

- prompt: You have 100 minutes of writing time for 50 marks. How long does a question worth 15 marks deserve?
  options:
  - 30 minutes
  - 15 minutes
  - 50 minutes
  - 20 minutes
  correctIndex: 0
  explanation: 'Each mark is worth two minutes: 15 × 2 = 30.'
- prompt: Time is up for your first essay, and the second is not begun. What is best?
  options:
  - Perfect the first before moving
  - Copy the first out more neatly
  - Close it quickly and start the second
  - Leave the second and check the first one
  correctIndex: 2
  explanation: The opening marks of a new answer are easier to gain than the last marks of an old one.
- prompt: Your mind goes blank on one question. What should you do?
  options:
  - Stay on it until the answer comes
  - Breathe slowly, move on and return later
  - Hand in the paper
  - Cross out your earlier answers
  correctIndex: 1
  explanation: Working on something else calms you and often lets the memory return.
- prompt: What should you do first when the exam begins?
  options:
  - Start writing question one
  - Find the hardest question
  - See how others are starting
  - Read the instructions
  correctIndex: 3
  explanation: They tell you how many questions to answer and which are compulsory.
- prompt: Three minutes remain and one long question is unanswered. What may earn the most?
  options:
  - A careful opening paragraph
  - A note of apology
  - A neat copy of the question
  - A list of the main points
  correctIndex: 3
  explanation: Each relevant point has a chance of a mark, even in brief form.

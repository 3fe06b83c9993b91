- prompt: Which topic offers the most marks to gain?
  options:
  - One where you earn 1 of 10
  - One where you earn 25 of 30
  - One where you earn 18 of 40
  - One where you earn 8 of 20
  correctIndex: 2
  explanation: Its gap is 22 marks, against 9, 5 and 12 for the others.
- prompt: What is the most reliable way to find your weak topics?
  options:
  - Answer exam questions without notes
  - Notice which ones you dislike
  - Look through your notes for each of them
  - Ask which ones friends find hard
  correctIndex: 0
  explanation: A real attempt shows what you can produce, while feelings can mislead.
- prompt: What does a marking scheme tell you that a syllabus does not?
  options:
  - Which topics are in the course
  - Which questions will come this year
  - Where the exam will be held
  - What an answer needs to earn each mark
  correctIndex: 3
  explanation: It shows how examiners judge the answers to particular questions.
- prompt: You lose most of your marks because you never reach the last questions. What do you need?
  options:
  - More detailed notes
  - A second textbook
  - Practice with a time limit
  - More flashcards on definitions
  correctIndex: 2
  explanation: The cause is pace, so the remedy must involve the clock.
- prompt: While marking your own paper, you see a point that you meant but did not write. What should you do?
  options:
  - Give it the full mark
  - Give it no mark
  - Give it half a mark
  - Leave that question out of the total
  correctIndex: 1
  explanation: The real examiner will see only what is on the page.

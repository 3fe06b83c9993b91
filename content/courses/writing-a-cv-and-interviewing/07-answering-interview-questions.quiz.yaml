- prompt: Which part of a STAR answer deserves the most time?
  options:
  - Where it happened
  - Who else was there
  - What the task was
  - What you did
  correctIndex: 3
  explanation: Your actions are the evidence that the interviewer is looking for.
- prompt: A candidate describes a problem and what she did, then stops. What is missing?
  options:
  - The result
  - The situation
  - The action
  - The greeting
  correctIndex: 0
  explanation: The listener needs to know how it ended or what she learnt.
- prompt: Which is the best answer about a weakness?
  options:
  - I have no weaknesses
  - I was shy on the phone, so I now practise daily
  - I simply work too hard
  - I am often late, but so is everyone
  correctIndex: 1
  explanation: It admits something real and shows that you are improving it.
- prompt: You do not understand a question. What should you do?
  options:
  - Answer a different question
  - Ask for it to be put another way
  - Stay silent until they move on
  - Talk until something seems to fit it
  correctIndex: 1
  explanation: Asking is normal and lets you give a useful answer.
- prompt: You left your last job after quarrels with the owner, and also wanted to learn more. What is the best reason to give?
  options:
  - The owner was a fool
  - I would rather not say anything about that job
  - I wanted a post where I could learn more
  - The business closed down
  correctIndex: 2
  explanation: It is true, brief and looks forward without attacking anyone.

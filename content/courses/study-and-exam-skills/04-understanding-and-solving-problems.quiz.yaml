- prompt: What is the most useful way to study a solved problem?
  options:
  - Copy it twice in neat writing
  - Memorise the final answer
  - Read it quickly several times
  - Predict each step and say why it is taken
  correctIndex: 3
  explanation: Knowing the reasons lets you adapt the method to a new question.
- prompt: Why practise with problems from several chapters mixed together?
  options:
  - You make fewer errors in practice
  - You learn to choose the method
  - You finish each one faster
  - You need to learn fewer methods
  correctIndex: 1
  explanation: An exam does not tell you which chapter a question comes from.
- prompt: Three painters need 8 days for a job. How long would 6 need at the same pace?
  options:
  - 16 days
  - 11 days
  - 5 days
  - 4 days
  correctIndex: 3
  explanation: 'More painters need less time: 3 × 8 ÷ 6 = 4.'
- prompt: When have you really mastered a problem that you got wrong?
  options:
  - When you solve it alone on a later day
  - When the printed solution makes sense to you
  - When you have copied the correction
  - When a friend has explained it
  correctIndex: 0
  explanation: Following an answer is easier than producing one.
- prompt: Which entry in an error log is most useful?
  options:
  - Got question 7 wrong
  - Forgot to change minutes to hours
  - Must try much harder in the future
  - I am bad at physics
  correctIndex: 1
  explanation: It names a cause that you can look out for next time.

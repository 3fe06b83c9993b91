- prompt: Which task is the best one to delegate first?
  options:
  - Deciding each worker's pay
  - Signing a new lease
  - Dismissing a worker
  - The daily refilling of shelves
  correctIndex: 3
  explanation: It is frequent, easy to teach and not dangerous if it goes wrong once.
- prompt: How can you best check that an instruction was understood?
  options:
  - Ask whether they understand
  - Repeat it in a louder voice
  - Wait to see whether they complain later
  - Ask the person to explain it back
  correctIndex: 3
  explanation: Hearing it in their words reveals any gap before the work starts.
- prompt: An assistant rings you about every tiny purchase. What was probably missing from the handover?
  options:
  - A deadline for the work
  - The reason for the task
  - A limit within which she may decide
  - A warning about mistakes
  correctIndex: 2
  explanation: Without clear authority, the safe course for her is always to ask.
- prompt: A task takes you 5 hours a week. Teaching it takes 8 hours, and checking then takes 1 hour a week. When is the teaching time repaid?
  options:
  - After 8 weeks
  - After 2 weeks
  - After 4 weeks
  - After 5 weeks
  correctIndex: 1
  explanation: You save 4 hours a week, and 8 ÷ 4 = 2.
- prompt: A worker packs orders safely, correctly and on time, but in a different order from yours. What should you do?
  options:
  - Let him continue
  - Take the task back
  - Insist on your order
  - Add a second packer
  correctIndex: 0
  explanation: You delegated a result, and he is delivering it.

- prompt: A potter makes 250 cups, and 10 are faulty. What is the defect rate?
  options:
  - 10 per cent
  - 4 per cent
  - 25 per cent
  - 2.5 per cent
  correctIndex: 1
  explanation: 'Divide the faults by the total: 10 ÷ 250 × 100 = 4.'
- prompt: When is a wrong measurement cheapest to discover?
  options:
  - After the sewing
  - Before the cloth is cut
  - During the final pressing
  - At the customer's fitting
  correctIndex: 1
  explanation: No material or labour has yet been spent on the error.
- prompt: Four different workers have confused two similar tins. What is the best remedy?
  options:
  - Warn all four to take more care
  - Fine the next person who does it
  - Make the tins look clearly different
  - Replace the four workers
  correctIndex: 2
  explanation: When many people make one error, the arrangement of the work is the cause.
- prompt: A food stall records 30 torn wrappers, 12 small portions and 1 piece of glass in a meal. Which comes first?
  options:
  - The torn wrappers
  - The small portions
  - Whichever is cheapest
  - The piece of glass
  correctIndex: 3
  explanation: A fault that could injure someone outranks more frequent ones.
- prompt: How do you know whether a change has solved a quality problem?
  options:
  - Count the faults again and compare
  - Ask whether the staff like the change
  - See whether it cost enough
  - Write it on the checklist
  correctIndex: 0
  explanation: Only a new count shows whether the fault has become rarer.

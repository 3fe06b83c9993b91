- prompt: Pupils pass with 40 marks or more. Which condition states that rule?
  options:
  - mark > 40
  - mark == 40
  - mark <= 40
  - mark >= 40
  correctIndex: 3
  explanation: The rule includes 40 itself and every higher mark.
- prompt: If age is 15, which condition is true?
  options:
  - age < 12 or age > 14
  - age < 12 and age > 14
  - age != 15
  - age >= 16
  correctIndex: 0
  explanation: With or, one true part is enough, and 15 is more than 14.
- prompt: Two conditions in one if and elif chain are both true. What runs?
  options:
  - Only the path of the later one
  - Only the path of the earlier one
  - Both paths, in order
  - The else path
  correctIndex: 1
  explanation: Python takes the first true condition and skips the rest of the chain.
- prompt: How does Python know which lines belong to an if?
  options:
  - They each end with a colon
  - They are inside quotation marks
  - They use the same variable
  - They are indented under it
  correctIndex: 3
  explanation: The spaces at the start of the lines mark the group.
- prompt: Delivery is free from 500 upwards. Which pair of totals best tests the edge of this rule?
  options:
  - 100 and 900
  - 500 and 1000
  - 499 and 500
  - 0 and 499
  correctIndex: 2
  explanation: These neighbours lie on opposite sides of the rule, so they reveal a wrong comparison sign.

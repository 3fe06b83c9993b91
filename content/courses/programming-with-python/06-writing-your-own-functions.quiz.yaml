- prompt: A program defines a function but never calls it. How often does its body run?
  options:
  - Once
  - Never
  - Once for each parameter
  - Until the program ends
  correctIndex: 1
  explanation: A definition only stores the instructions. A call makes them run.
- prompt: The function subtract_cost(paid, cost) returns paid - cost. What does subtract_cost(20, 50) give?
  options:
  - '30'
  - '70'
  - None
  - '-30'
  correctIndex: 3
  explanation: Arguments are matched in order, so paid is 20 and cost is 50.
- prompt: A function prints a total but has no return line. What does its caller receive?
  options:
  - The printed total
  - The number zero
  - The special value None
  - An empty string
  correctIndex: 2
  explanation: Printing shows a value on the screen without sending it back.
- prompt: A fee function returns 50 for up to 3 km and adds 10 for each further km. What does it return for 5 km?
  options:
  - '100'
  - '50'
  - '80'
  - '70'
  correctIndex: 3
  explanation: 'There are two extra kilometres: 50 + 2 × 10 = 70.'
- prompt: The same discount rule is needed in four places. Why put it in a function?
  options:
  - It will run without being called
  - Its variables become shared by all
  - A change is then made in one place
  - Python forbids repeated lines of code
  correctIndex: 2
  explanation: With one copy of the rule, the four places cannot drift apart.

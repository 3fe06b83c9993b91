- prompt: A team has 120 usable hours. Booked work needs 95, and 10 are kept for surprises. How many can be promised to a new job?
  options:
  - '25'
  - '15'
  - '35'
  - '10'
  correctIndex: 1
  explanation: 'Take away both the booked and the reserved hours: 120 − 95 − 10 = 15.'
- prompt: A kitchen measures how fast meals are served. Which second measure balances this best?
  options:
  - Meals served in each hour
  - Minutes taken for each order
  - Meals sent back as wrong
  - Length of the lunch queue
  correctIndex: 2
  explanation: The other three also reward speed, while this one shows whether haste is causing errors.
- prompt: Which run of weekly complaints most clearly needs investigation?
  options:
  - 2, 4, 7, 11
  - 5, 4, 5, 4
  - 3, 5, 2, 4
  - 9, 6, 4, 2
  correctIndex: 0
  explanation: A steady climb suggests a real change, unlike small movements up and down.
- prompt: Which meeting note is most likely to lead to action?
  options:
  - We must all try to remember about the bags
  - The cashier will order bags by Tuesday
  - Bags were discussed at length
  - Someone should order bags
  correctIndex: 1
  explanation: It gives one person a clear task and a date.
- prompt: A café is crowded at noon and quiet at three. How should its rota be arranged?
  options:
  - With equal staff at every hour
  - With all breaks taken at noon
  - With more staff at noon than at three
  - With staff choosing each morning
  correctIndex: 2
  explanation: The number of people working should follow the amount of work.

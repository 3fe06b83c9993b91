- prompt: School fees of 3,600 are due in four months. How much should you put aside each month?
  options:
  - '300'
  - 1,200
  - '400'
  - '900'
  correctIndex: 3
  explanation: 'Divide by the months that remain: 3,600 ÷ 4 = 900.'
- prompt: Your income varies a great deal. Which figure is the safest base for a budget?
  options:
  - What you earn in a low month
  - What you earned in your best month
  - What you hope to earn soon
  - What a friend in the trade earns
  correctIndex: 0
  explanation: A plan that works in a poor month will work in all the others.
- prompt: When is the best time to move money into savings?
  options:
  - As soon as you are paid
  - On the day before the next pay day
  - Whenever some is left
  - After buying your wants
  correctIndex: 0
  explanation: Money that stays within reach tends to be spent.
- prompt: Your planned spending is 400 more than your income. What should you look at first?
  options:
  - The rent payment
  - The loan payment
  - The cost of medicine
  - The amounts for wants
  correctIndex: 3
  explanation: Wants are the part that can be cut with the least harm.
- prompt: You overspend on food in the first month. What is the best response?
  options:
  - Give up budgeting as a failure
  - Move money from another group and adjust the plan
  - Borrow so that the plan looks right
  - Stop recording food
  correctIndex: 1
  explanation: A budget is improved by correcting it against real life.

- prompt: A loan is called 5,000, but a fee is taken first and you receive 4,700. You repay 5,600. What does it cost?
  options:
  - '600'
  - '300'
  - '900'
  - 5,600
  correctIndex: 2
  explanation: 'Compare what you repay with what you received: 5,600 − 4,700 = 900.'
- prompt: Two loans repaid monthly have the same amount, length and stated rate, with no fees. Which costs less?
  options:
  - The one on a reducing balance
  - The one at a flat rate
  - They must cost the same
  - The one that is approved more quickly
  correctIndex: 0
  explanation: Its interest falls as you repay, while flat interest does not.
- prompt: Which is the soundest reason to borrow?
  options:
  - Food at the end of every month
  - A larger party than your neighbour's
  - An offer that ends today
  - A tool that will earn more than the loan costs
  correctIndex: 3
  explanation: The purchase itself produces the money for the repayments.
- prompt: You are guarantor for a friend who stops paying. What can the lender do?
  options:
  - Only ask you for his address
  - Only refuse you future loans
  - Demand the money from you
  - Nothing that involves you
  correctIndex: 2
  explanation: A guarantor has agreed to take on the debt.
- prompt: A radio costs 2,000 in cash, or 60 a week for 50 weeks. How much extra do the weekly payments cost?
  options:
  - '60'
  - 1,000
  - 3,000
  - '500'
  correctIndex: 1
  explanation: 'Multiply first and then compare: 60 × 50 − 2,000 = 1,000.'

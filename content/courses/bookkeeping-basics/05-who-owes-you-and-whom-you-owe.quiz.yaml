- prompt: A mill gives a baker flour to be paid for next month. What is the mill to the baker?
  options:
  - A creditor
  - A debtor
  - A part owner
  - A customer
  correctIndex: 0
  explanation: The baker owes the mill money, which makes the mill a creditor.
- prompt: A customer owes 600, takes goods worth 500 and pays 400. What is the new balance?
  options:
  - 1,500
  - '500'
  - '700'
  - '300'
  correctIndex: 2
  explanation: 'New goods raise the debt and payments lower it: 600 + 500 − 400 = 700.'
- prompt: A debtor pays in cash. Where is this recorded?
  options:
  - The cash book and today's sales total
  - The cash book and the debtor's page
  - The stock card and the debtor's page
  - The debtor's page alone
  correctIndex: 1
  explanation: Money has arrived and the debt is smaller. The sale was counted earlier.
- prompt: A customer with a limit of 1,000 owes 800 and wants goods worth 500. What is the least she must pay first?
  options:
  - '200'
  - '500'
  - '300'
  - '800'
  correctIndex: 2
  explanation: The balance would pass the limit by 800 + 500 − 1,000 = 300.
- prompt: Which agreement is easiest to follow up?
  options:
  - Pay 400 when trade improves
  - Pay 400 by 15 June
  - Pay something next month
  - Pay 400 soon
  correctIndex: 1
  explanation: With an exact amount and date, both sides know when a payment is late.

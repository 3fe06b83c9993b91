- prompt: An item sells for 100 and costs you 70. After a discount of 10 per cent, how much do you keep?
  options:
  - '27'
  - '30'
  - '10'
  - '20'
  correctIndex: 3
  explanation: 'The cost does not fall with the price: 90 − 70 = 20.'
- prompt: You keep 40 on each of 30 sales. A discount would cut that to 24 each. How many sales give the same total?
  options:
  - '50'
  - '46'
  - '36'
  - '72'
  correctIndex: 0
  explanation: The present total is 1,200, and 1,200 ÷ 24 = 50.
- prompt: A buyer asks for a lower price. Which reply protects you best?
  options:
  - I can do that if you take a dozen
  - All right, name any price that you like
  - Yes, but tell nobody
  - My costs are very high
  correctIndex: 0
  explanation: The reduction is exchanged for something that benefits you.
- prompt: What is the danger of holding a sale every month?
  options:
  - Suppliers raise their prices to match
  - Buyers stop paying the normal price
  - The goods cost more to make
  - Too few people hear of it
  correctIndex: 1
  explanation: Customers learn that a lower price is never far away.
- prompt: What is the starting point of value-based pricing?
  options:
  - What your materials cost you
  - What you charged last year
  - What the buyer's other choices cost her
  - What you need for the rent
  correctIndex: 2
  explanation: The customer judges your price against her next best option.

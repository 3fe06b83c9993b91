- prompt: About one in five people you approach becomes a customer. How many should you approach to win six?
  options:
  - '11'
  - '25'
  - '30'
  - '60'
  correctIndex: 2
  explanation: 'Each customer takes about five conversations: 6 × 5 = 30.'
- prompt: A prospect says, "It is too expensive." What should you do first?
  options:
  - Cut the price by half
  - Explain that she is mistaken
  - Move on to the next person
  - Ask what she is comparing it with
  correctIndex: 3
  explanation: The same words can hide several different doubts, each with its own answer.
- prompt: Which is the best way to end a sales conversation?
  options:
  - Think about it some time.
  - I hope that you will remember me.
  - Business is very hard just now.
  - Shall I deliver two on Monday?
  correctIndex: 3
  explanation: A definite question makes it easy for the customer to decide.
- prompt: When is the best time to ask for a referral?
  options:
  - After the customer says she is pleased
  - Before she has tried the product
  - While she is making a complaint
  - When she is late in paying
  correctIndex: 0
  explanation: A satisfied customer has a reason to recommend you.
- prompt: You are offered an order twice as large as you can finish on time. What is wisest?
  options:
  - Offer the amount that you can deliver
  - Accept it and apologise afterwards if late
  - Accept it and lower the quality
  - Ignore the request
  correctIndex: 0
  explanation: A smaller promise that is kept builds the trust that brings later orders.

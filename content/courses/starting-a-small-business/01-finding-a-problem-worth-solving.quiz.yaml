- prompt: Which is the strongest sign of a business opportunity?
  options:
  - You have always liked photocopiers
  - People pay fares to get photocopies in town
  - A relative has a machine to sell
  - A shop in another city looks busy
  correctIndex: 1
  explanation: People nearby are already spending money to solve that problem.
- prompt: Villagers would like solar panels but cannot pay for them in any way. What is missing?
  options:
  - Demand
  - Need
  - Interest
  - A problem
  correctIndex: 0
  explanation: Demand requires the ability to pay as well as the wish to have something.
- prompt: Why does a service often suit a beginner with little money?
  options:
  - It never has any competitors
  - It needs little or no stock
  - It needs no particular skill
  - It always has higher prices
  correctIndex: 1
  explanation: You are mainly selling your time and ability, so there is less to buy first.
- prompt: Six stalls in your street sell the same tomatoes. What should you do before opening a seventh?
  options:
  - Borrow enough to build the biggest stall
  - Copy the busiest one exactly
  - Find what their buyers still lack
  - Order a large supply
  correctIndex: 2
  explanation: Without a difference, you would only divide the same customers further.
- prompt: Which sentence describes a business idea most usefully?
  options:
  - I offer quality services to all kinds of people
  - I want to be my own boss
  - I plan to work in cleaning
  - I wash uniforms for nurses who have no time
  correctIndex: 3
  explanation: It says who the customer is, what is offered and why she would buy.

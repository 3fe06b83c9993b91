- prompt: Which target can be checked most clearly?
  options:
  - Become the best egg seller in town
  - Grow as fast as possible
  - Sell 50 trays a week by 30 June
  - Work harder every month
  correctIndex: 2
  explanation: It has a number and a date, so you will know whether you reached it.
- prompt: A plan needs 12 dresses a week to break even, but the tailor can sew only 8. What does this show?
  options:
  - The price, costs or capacity must change
  - She needs more advertising
  - She should borrow to cover the gap
  - The first year will be profitable
  correctIndex: 0
  explanation: Even with every dress sold, the business would lose money each week.
- prompt: Which risk deserves attention first?
  options:
  - One that is likely but does no real harm
  - One that is rare and minor
  - One that is easy to describe
  - One that is likely and very harmful
  correctIndex: 3
  explanation: A risk matters according to both its chance and its damage.
- prompt: Why write a stopping rule before opening?
  options:
  - Lenders will then cancel the debt
  - It guarantees a profit
  - It is harder to judge calmly later
  - It replaces the need for any records
  correctIndex: 2
  explanation: After months of effort, owners are tempted to keep pouring money in.
- prompt: Which is the best sign that a business is ready to grow?
  options:
  - One excellent week at a festival
  - Steady profits and more orders than it can fill
  - An offer of a large loan
  - A rival opening a second shop
  correctIndex: 1
  explanation: Lasting demand and lasting profit can support the extra fixed costs.

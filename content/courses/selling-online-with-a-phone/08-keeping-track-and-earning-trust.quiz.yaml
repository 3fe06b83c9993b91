- prompt: Why is a chat list a poor order record?
  options:
  - It cannot show any prices
  - It can hold only a few customers at once
  - It is sorted by the latest message
  - It is visible to the public
  correctIndex: 2
  explanation: A quiet customer's order sinks out of sight even when it is due.
- prompt: An order is marked as delivered but not paid. What does it need?
  options:
  - A second parcel
  - A refund to the customer
  - Removal from the list
  - A request for the money
  correctIndex: 3
  explanation: The customer has the goods and still owes you for them.
- prompt: You sell 20 items that each leave 60 after materials. Data and packing cost 400 in all. What is the true profit on each?
  options:
  - '60'
  - '40'
  - '20'
  - '56'
  correctIndex: 1
  explanation: 'Take off the shared costs and divide: (1,200 − 400) ÷ 20 = 40.'
- prompt: A review truthfully says that a zip broke. What is the best public reply?
  options:
  - Apologise and offer to repair or replace it
  - Say that nobody else has complained
  - Suggest that she pulled too hard
  - Ask friends to post praise
  correctIndex: 0
  explanation: Future buyers learn that you put problems right.
- prompt: Your last red dress is ordered online while it hangs at your stall. What should you do first?
  options:
  - Wait to see who pays more
  - Advertise it once more
  - Leave it until the rider comes
  - Put it aside for that order
  correctIndex: 3
  explanation: Otherwise the same dress may be sold to two people.

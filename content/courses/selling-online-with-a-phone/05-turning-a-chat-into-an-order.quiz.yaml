- prompt: A buyer asks, "Do you have these sandals?" Which reply is most likely to lead to a sale?
  options:
  - Yes, at 300. Which size do you wear?
  - Yes.
  - Please look through my whole catalogue first.
  - Are you a serious buyer?
  correctIndex: 0
  explanation: It answers, gives the price and makes the next step easy.
- prompt: Why gather an order into one final message?
  options:
  - It lets you change the price
  - It proves that payment was made
  - Both sides can check the same details
  - It makes the buyer order more things
  correctIndex: 2
  explanation: Details that are scattered through a chat are easily mixed up.
- prompt: A buyer orders 3 scarves at 150 each, with one delivery at 50. What total should you confirm?
  options:
  - '450'
  - '500'
  - '600'
  - '200'
  correctIndex: 1
  explanation: 'Delivery is charged once: 3 × 150 + 50 = 500.'
- prompt: An interested buyer stops replying. What is the best approach?
  options:
  - Send one helpful message the next day
  - Ring until she answers
  - Write every hour until the evening comes
  - Pretend that it is the last one
  correctIndex: 0
  explanation: One reminder is useful, while pressure drives people away.
- prompt: Which order most needs part payment before you start?
  options:
  - A plain shirt from your stock
  - A shirt collected and paid for at the stall
  - A shirt printed with the buyer's name
  - A shirt that a regular buys monthly
  correctIndex: 2
  explanation: If the buyer disappears, nobody else will want that item.

- prompt: What is the best guide to choosing an app to sell on?
  options:
  - Which app is the newest
  - Where your customers already spend time
  - Which one a famous seller uses
  - Which has the most users worldwide
  correctIndex: 1
  explanation: An app is useful only if the people who would buy from you are on it.
- prompt: An item sells for 500 and costs you 300. The commission is 10 per cent. What do you keep?
  options:
  - '180'
  - '150'
  - '200'
  - '450'
  correctIndex: 1
  explanation: 'The commission is on the whole price: 500 − 300 − 50 = 150.'
- prompt: Which product is easiest to begin selling at a distance?
  options:
  - Loose eggs
  - Single cement blocks
  - Ice cream
  - Printed scarves
  correctIndex: 3
  explanation: Scarves are light, do not break or melt, and are worth the cost of delivery.
- prompt: What does a marketplace offer that a chat app usually does not?
  options:
  - Freedom from any competition
  - Selling without any fees
  - A closer bond with your regular buyers
  - Strangers who are searching to buy
  correctIndex: 3
  explanation: Its visitors come looking for products, even if they have never heard of you.
- prompt: Which detail should be left off a public business profile?
  options:
  - Your hours for replying
  - The area that you deliver to
  - A photo of your identity card
  - The way to place an order
  correctIndex: 2
  explanation: Criminals can use a copy of your identity card to pretend to be you.

- prompt: A sole trader's business closes while owing a supplier. Who normally has to pay?
  options:
  - The licensing office
  - The last customers
  - Nobody, since it has closed
  - The owner personally
  correctIndex: 3
  explanation: The law does not separate a sole trader from the business.
- prompt: One seller offers 100 eggs for 900, but 10 arrive broken. Another offers 100 sound eggs for 950. Which is cheaper per usable egg?
  options:
  - The first, at 9 each
  - The second, at 9.5 each
  - The first, at 8.1 each
  - They cost the same
  correctIndex: 1
  explanation: The first really costs 900 ÷ 90 = 10 for each egg that you can use.
- prompt: A better stall costs 900 more a month, and each sale contributes 30. How many extra monthly sales cover this?
  options:
  - '27'
  - '90'
  - '300'
  - '30'
  correctIndex: 3
  explanation: 'Divide the extra rent by the contribution: 900 ÷ 30 = 30.'
- prompt: How should you judge a place for a breakfast stall?
  options:
  - Ask the landlord how busy it is
  - Count likely buyers there on several mornings
  - Visit once in the afternoon
  - Pick whichever has the lowest rent
  correctIndex: 1
  explanation: What matters is how many of your customers pass at the time you sell.
- prompt: Why buy now and then from a second supplier?
  options:
  - To avoid needing any written receipts
  - To get out of paying tax
  - To have another source if one fails
  - To make deliveries smaller
  correctIndex: 2
  explanation: Depending on a single source means that its problems stop your trade too.

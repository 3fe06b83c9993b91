- prompt: You keep 20 a sale. A customer buys 5 times a month for 12 months. What is her lifetime value?
  options:
  - '100'
  - '240'
  - 1,200
  - '60'
  correctIndex: 2
  explanation: 'Multiply all three: 20 × 5 × 12 = 1,200.'
- prompt: You began with 40 regulars. Thirty of them still buy, and 10 new ones have joined. What is the retention rate?
  options:
  - 100 per cent
  - 75 per cent
  - 25 per cent
  - 80 per cent
  correctIndex: 1
  explanation: 'New customers are left out: 30 ÷ 40 × 100 = 75.'
- prompt: A customer begins an angry complaint. What should you do first?
  options:
  - Explain how busy you were
  - Hear the whole story
  - Offer a loyalty card
  - Say that others are satisfied
  correctIndex: 1
  explanation: You cannot choose a fair remedy until you know what happened and she feels heard.
- prompt: Which question is most likely to uncover a problem?
  options:
  - Was everything all right for you today?
  - You liked it, did you not?
  - Will you come again?
  - What one thing should we improve?
  correctIndex: 3
  explanation: It assumes that something could be better, so an honest reply feels polite.
- prompt: A café often serves cold food and is losing regulars. What should come first?
  options:
  - Starting a loyalty card
  - Advertising for new customers
  - Making sure that the food is served hot
  - Rewarding recommendations
  correctIndex: 2
  explanation: Rewards and promotion cannot hold people when the basic promise is broken.

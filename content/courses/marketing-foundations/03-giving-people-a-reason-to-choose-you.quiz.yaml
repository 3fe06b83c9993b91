- prompt: Which promise sets a shoe repairer apart most clearly?
  options:
  - Quality service at all times
  - Heels mended while you wait
  - The customer is king
  - Simply the best in town
  correctIndex: 1
  explanation: It is specific, useful and not something that every rival can say.
- prompt: Why is being the cheapest risky for a small firm?
  options:
  - Customers dislike saving money
  - Low prices are hard to advertise
  - Larger rivals can cut prices for longer
  - It brings too few visitors
  correctIndex: 2
  explanation: A big competitor usually has lower costs and more money in reserve.
- prompt: Your sentence is still true with a competitor's name on it. What does that tell you?
  options:
  - It is ready to be printed on the sign
  - The competitor has copied you
  - Your price is too high
  - It does not yet state a difference
  correctIndex: 3
  explanation: A reason to choose you must be something that the others do not offer.
- prompt: You refund 150 for each late order and expect 3 late orders a month. What does the guarantee cost monthly?
  options:
  - '450'
  - '150'
  - '50'
  - '153'
  correctIndex: 0
  explanation: 'Multiply the refund by the expected failures: 3 × 150 = 450.'
- prompt: What does most to build a strong brand?
  options:
  - Changing the logo every season
  - Using as many colours as possible
  - Keeping the same promise over time
  - Choosing a name like a famous firm's
  correctIndex: 2
  explanation: People learn what to expect from repeated experience.

- prompt: Sixty people ask about a product and 15 buy it. What is the conversion rate?
  options:
  - 15 per cent
  - 40 per cent
  - 45 per cent
  - 25 per cent
  correctIndex: 3
  explanation: 'Divide buyers by enquiries: 15 ÷ 60 × 100 = 25.'
- prompt: Many people try your snacks once, but few return. What should you examine first?
  options:
  - The size of your posters
  - The number of channels you use
  - The snacks and the service
  - The wording of your headline
  correctIndex: 2
  explanation: Promotion has done its job, and the experience is what disappoints.
- prompt: Sales rise from 100 to 130 after an advertisement costing 400. You keep 20 a sale. What is the gain?
  options:
  - '200'
  - '600'
  - 2,200
  - 2,600
  correctIndex: 0
  explanation: 'Count only the extra sales, then take off the cost: 30 × 20 − 400 = 200.'
- prompt: A uniform shop advertises just before term, and sales double. Why be careful in judging the result?
  options:
  - Advertisements take a year to work
  - Uniforms have no conversion rate
  - Doubling is too small to measure
  - Sales would have risen at that time anyway
  correctIndex: 3
  explanation: The fair baseline is the same season without the advertisement.
- prompt: Why change only one thing in each test?
  options:
  - To keep competitors from noticing
  - To know what caused the result
  - To avoid having to keep count
  - To make sure that it succeeds
  correctIndex: 1
  explanation: With several changes together, you cannot tell which one helped.

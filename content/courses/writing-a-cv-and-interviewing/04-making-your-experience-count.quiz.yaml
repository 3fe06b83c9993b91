- prompt: Which CV line is strongest?
  options:
  - Was responsible for various sewing duties as needed
  - Excellent and passionate tailor
  - Involved in uniforms
  - Sewed 60 uniforms in a month, all on time
  correctIndex: 3
  explanation: It gives an action, its size and a result.
- prompt: What should change when you tailor a CV?
  options:
  - The dates of your jobs
  - The grades on your certificate
  - The order and emphasis of true facts
  - The titles of the posts that you have held
  correctIndex: 2
  explanation: Tailoring selects from the truth and does not alter it.
- prompt: You served roughly 30 people a day but kept no records. What should you write?
  options:
  - Served about 30 customers a day
  - Served exactly 32 customers a day
  - Served hundreds of customers daily
  - Served customers, number unknown
  correctIndex: 0
  explanation: An honest estimate shows the scale and can be explained.
- prompt: Late deliveries fell from 20 a month to 5 after your change. By what percentage did they fall?
  options:
  - 25 per cent
  - 75 per cent
  - 15 per cent
  - 400 per cent
  correctIndex: 1
  explanation: 'The fall is 15 out of the original 20: 15 ÷ 20 × 100 = 75.'
- prompt: You spent a year caring for a sick parent. How should your CV deal with it?
  options:
  - Extend the previous job to cover it
  - State it in one plain line
  - Invent a short course
  - Describe the illness fully
  correctIndex: 1
  explanation: A brief, true explanation answers the question without risk.

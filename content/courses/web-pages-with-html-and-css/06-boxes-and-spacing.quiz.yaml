- prompt: Text is touching the edge of its coloured box. What should you add?
  options:
  - Margin
  - Height
  - A darker background
  - Padding
  correctIndex: 3
  explanation: Padding makes room inside the box, between the content and its edge.
- prompt: With default sizing, a box has width 200px, padding 10px and a border of 1px. How wide is it?
  options:
  - 211px
  - 200px
  - 220px
  - 222px
  correctIndex: 3
  explanation: 'Both sides count: 200 + 10 + 10 + 1 + 1 = 222.'
- prompt: A box has border-box sizing, width 200px, padding 20px and no border. How wide is its content?
  options:
  - 180px
  - 200px
  - 160px
  - 240px
  correctIndex: 2
  explanation: 'The padding is taken out of the stated width: 200 − 20 − 20 = 160.'
- prompt: 'What does padding: 8px 24px mean?'
  options:
  - 8 above and below, 24 at each side
  - 8 at each side, 24 above and below
  - 8 on the left, 24 on the right
  - 8 on phones, 24 on larger screens
  correctIndex: 0
  explanation: With two values, the vertical spacing is given before the horizontal.
- prompt: A paragraph with a bottom margin of 20px is followed by one with a top margin of 10px. What is the usual gap?
  options:
  - 30px
  - 10px
  - 20px
  - 15px
  correctIndex: 2
  explanation: The vertical margins of stacked blocks overlap, leaving the larger one.

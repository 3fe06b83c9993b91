- prompt: On a phone, your whole page appears shrunk, with tiny text. What is probably missing?
  options:
  - The viewport meta element
  - The page's title
  - A class on the body
  - A border on each box
  correctIndex: 0
  explanation: Without it, the phone lays out a wide page and scales it down.
- prompt: 'You want four cards in a row. Where does display: flex go?'
  options:
  - On each of the four cards
  - On the first card only
  - On the element that contains them
  - On the heading that comes above them
  correctIndex: 2
  explanation: A flex container arranges its direct children.
- prompt: 'At which screen width does a query with min-width: 600px apply?'
  options:
  - 599px
  - 768px
  - 360px
  - 480px
  correctIndex: 1
  explanation: The rules apply at 600 pixels and at every greater width.
- prompt: Three equal cards share a row of 640px with gaps of 20px. How wide is each?
  options:
  - 200px
  - 193px
  - 213px
  - 220px
  correctIndex: 0
  explanation: Three cards have two gaps, so (640 − 40) ÷ 3 = 200.
- prompt: 'Why is max-width: 800px safer than width: 800px?'
  options:
  - The box downloads more quickly
  - The box can shrink on a phone
  - The box always fills a monitor
  - The text inside gets larger
  correctIndex: 1
  explanation: A maximum allows any smaller width, so nothing sticks out of a narrow screen.

- prompt: What does print(5 + 2 * 3) show?
  options:
  - '21'
  - '11'
  - '10'
  - '30'
  correctIndex: 1
  explanation: Multiplication comes first, so Python adds 5 and 6.
- prompt: What does print("6 + 4") show?
  options:
  - 6 + 4
  - '10'
  - '64'
  - An error message
  correctIndex: 0
  explanation: Quotation marks make it a string, which is shown exactly as written.
- prompt: 'What does Python do with a line that begins with #?'
  options:
  - Shows it as a heading
  - Treats it as a number
  - Stops the program there
  - Skips it as a note for people
  correctIndex: 3
  explanation: The sign begins a comment, which has no effect on what the program does.
- prompt: Two friends share a meal costing 80 and a drink costing 20. Which expression gives each person's share?
  options:
  - 80 + 20 / 2
  - (80 + 20) / 2
  - 80 / 2 + 20
  - (80 + 20) * 2
  correctIndex: 1
  explanation: The brackets make Python find the total before it divides.
- prompt: Why does print("Hello) fail?
  options:
  - Hello has a capital letter
  - The line needs a full stop
  - The string is never closed
  - The brackets should be square
  correctIndex: 2
  explanation: A string needs a quotation mark at each end.

- prompt: A head teacher wants the total fees paid by each class. What should one row of the result describe?
  options:
  - One pupil
  - One class
  - One payment
  - One school
  correctIndex: 1
  explanation: The words "each class" tell you what to group by.
- prompt: What does adding an index change?
  options:
  - Which rows a query returns
  - The values stored in the column
  - Who may read the table
  - How quickly some rows are found
  correctIndex: 3
  explanation: An index is a faster route to the same answer.
- prompt: A report's total is exactly twice the total of the receipts. What should you suspect?
  options:
  - An index is missing from the table
  - A join has repeated each row
  - The sort order is reversed
  - A column has the wrong alias
  correctIndex: 1
  explanation: If each sale matches two rows, it is added twice.
- prompt: How should an app put a customer's typed name into a query?
  options:
  - Join it on to the SQL text
  - Change it to capitals first
  - Pass it separately as a parameter
  - Put brackets around it
  correctIndex: 2
  explanation: A parameter is always treated as a value and never as an instruction.
- prompt: Dates are stored as year, month and day. Which date passes sold_on >= '2026-06-01' AND sold_on < '2026-07-01'?
  options:
  - '2026-07-01'
  - '2026-05-31'
  - '2025-06-15'
  - '2026-06-30'
  correctIndex: 3
  explanation: The range covers all of June 2026 and stops before July begins.

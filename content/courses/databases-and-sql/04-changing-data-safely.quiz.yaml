- prompt: What does UPDATE pupils SET class = 5 do when it has no WHERE?
  options:
  - Changes only the first pupil
  - Adds a new pupil to class 5
  - Puts every pupil in class 5
  - Stops with an error
  correctIndex: 2
  explanation: With no condition, an update applies to all rows.
- prompt: Stock is 12. An update with SET stock = stock - 3 is run twice on that row. What is the stock?
  options:
  - '9'
  - '6'
  - '3'
  - '12'
  correctIndex: 1
  explanation: 'Each run starts from the current value: 12 − 3 − 3 = 6.'
- prompt: The power fails after BEGIN and one update, before COMMIT. What does the database keep?
  options:
  - The one finished update
  - The data as it was before BEGIN
  - Half of the changed rows
  - An empty table
  correctIndex: 1
  explanation: A transaction that was never committed leaves no changes.
- prompt: What is the best check before running a DELETE?
  options:
  - Sort the table by its key
  - Run it once without the condition first
  - Count the table's columns
  - Run a SELECT with the same condition
  correctIndex: 3
  explanation: The query shows exactly which rows would be removed, without harming them.
- prompt: A customer has a new phone number. Which statement should you use?
  options:
  - UPDATE
  - INSERT
  - DELETE
  - CREATE TABLE
  correctIndex: 0
  explanation: The customer's row already exists, and just one value in it must change.

- prompt: In a table of library books, what does one row describe?
  options:
  - One book
  - One fact about every book
  - All the titles
  - One type of data
  correctIndex: 0
  explanation: A row is a single record, and the columns are the facts about it.
- prompt: Which is the best primary key for a table of students?
  options:
  - The family name
  - The date of birth
  - A parent's phone number
  - A unique admission number
  correctIndex: 3
  explanation: A key must be different for every row, and students can share the other values.
- prompt: Why should a phone number be stored as text?
  options:
  - Text is always kept more secret
  - A leading zero must be kept
  - Numbers cannot be searched
  - Text columns cannot be empty
  correctIndex: 1
  explanation: As a number, 0712 would become 712.
- prompt: What does NOT NULL on a column mean?
  options:
  - The value cannot be zero
  - No two rows may have the same value
  - The value can never change
  - Every row must have a value there
  correctIndex: 3
  explanation: It forbids a missing value. Zero is a value, so it is allowed.
- prompt: What is wrong with storing "Soap, 25, 40 left" in one column?
  options:
  - It is too long for a text column
  - Commas are forbidden in text
  - It mixes several facts together
  - It begins with a capital letter
  correctIndex: 2
  explanation: Name, price and stock need their own columns to be sorted or added.
